import type { Named } from '../contracts/fields';
import type { Wording } from '../language';
import { menuReferences } from './references';

type Menu = Parameters<typeof menuReferences>[0] & Named;

const submenusOf = (menu: Menu) => menuReferences(menu).filter(({ type }) => type === 'menu');

/**
 * The shortest way by which a menu, if saved, would lead back to itself through keys, timeouts or invalid targets.
 * `field` is where that way starts. Repeat and Back are no part of it.
 */
export function findMenuCycle(menu: Menu, saved: Iterable<Menu>): { field: string; wording: Wording } | null {
  const unvisited = new Map(Array.from(saved, (other) => [other.id, other]));
  const ways = submenusOf(menu).map(({ id, field }) => ({ id, field, names: [menu.name] }));
  for (const { id, field, names } of ways) {
    if (id === menu.id) return { field, wording: cycleWording([...names, menu.name].join(' → ')) };
    const next = unvisited.get(id);
    if (!next) continue;
    unvisited.delete(id);
    ways.push(...submenusOf(next).map((submenu) => ({ id: submenu.id, field, names: [...names, next.name] })));
  }
  return null;
}

const cycleWording = (cycle: string): Wording => ({
  en: `These menus would form a cycle: ${cycle}. To let callers return, give a key the action Back.`,
  fi: `Valikot muodostaisivat silmukan: ${cycle}. Jos soittajan pitää päästä takaisin, anna näppäimelle toiminto Takaisin.`,
  sv: `Menyerna skulle bilda en slinga: ${cycle}. Ge en knapp funktionen Tillbaka om den som ringer ska kunna gå tillbaka.`,
});
