import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Holds what is on the screen to WCAG 2.2 AA. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const options = { runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'], resultTypes: ['violations'] };
  const violations = await page.evaluate(async (given) => (await window.axe.run(given)).violations, options);
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 240)}\n${node.failureSummary}`),
  );
  expect(found).toEqual([]);
}

/** Picks an option of the dropdown with this label. */
export async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label, exact: true }).last().click();
  await page.getByRole('option', { name: option }).click();
}
