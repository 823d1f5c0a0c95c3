import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Holds what is on the screen to WCAG 2.2 AA. */
export async function expectAccessible(page) {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  const { violations } = await axe.setLegacyMode().analyze();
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
