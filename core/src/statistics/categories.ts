import type { Bilingual, Language } from '../people/language';

/** Keyed by the public source's column names, in the order in which they are shown. */
const NAMES = new Map<string, Bilingual>([
  ['personnel', { uk: 'Особовий склад', en: 'Personnel' }],
  ['tank', { uk: 'Танки', en: 'Tanks' }],
  ['APC', { uk: 'Бойові броньовані машини', en: 'Armoured vehicles' }],
  ['field artillery', { uk: 'Артилерійські системи', en: 'Artillery systems' }],
  ['drone', { uk: 'БпЛА', en: 'Drones' }],
  ['vehicles and fuel tanks', { uk: 'Автотехніка й цистерни', en: 'Vehicles and fuel tanks' }],
  ['MRL', { uk: 'РСЗВ', en: 'Rocket launchers' }],
  ['anti-aircraft warfare', { uk: 'Засоби ППО', en: 'Air defence systems' }],
  ['aircraft', { uk: 'Літаки', en: 'Aircraft' }],
  ['helicopter', { uk: 'Гелікоптери', en: 'Helicopters' }],
  ['ground robotic systems', { uk: 'Наземні роботи', en: 'Ground robots' }],
  ['cruise missiles', { uk: 'Крилаті ракети', en: 'Cruise missiles' }],
  ['naval ship', { uk: 'Кораблі й катери', en: 'Ships and boats' }],
  ['submarines', { uk: 'Підводні човни', en: 'Submarines' }],
  ['special equipment', { uk: 'Спеціальна техніка', en: 'Special equipment' }],
  ['military auto', { uk: 'Автотехніка', en: 'Vehicles' }],
  ['fuel tank', { uk: 'Цистерни', en: 'Fuel tanks' }],
  ['mobile SRBM system', { uk: 'Пускові установки ОТРК', en: 'Ballistic missile launchers' }],
  ['POW', { uk: 'Полонені', en: 'Prisoners of war' }],
]);

export const STAT_CATEGORIES: readonly string[] = [...NAMES.keys()];
const BY_LOWER_CASE = new Map(STAT_CATEGORIES.map((name) => [name.toLowerCase(), name]));

/** The known category that a source's column stands for, whatever its case, or else its name. */
export function categoryOf(column: string): string {
  const name = column.trim();
  return BY_LOWER_CASE.get(name.toLowerCase()) ?? name;
}

/** A category that a source adds later is shown under its own name. */
export function categoryName(category: string, language: Language): string {
  return NAMES.get(category)?.[language] ?? category;
}

/** Sorts the known categories in their order, and the others after them. */
export function compareCategories(first: string, second: string): number {
  return placeOf(first) - placeOf(second);
}

function placeOf(category: string): number {
  return NAMES.has(category) ? STAT_CATEGORIES.indexOf(category) : STAT_CATEGORIES.length;
}
