import type { Unit } from '../api/reports';
import { normalizeUnitCode } from '../people/identifiers';
import { foldForMatching } from '../people/names';

/** The units whose code or name holds every word typed, in any order. */
export function searchUnits(units: Unit[], typed: string): Unit[] {
  const words = foldForMatching(typed)
    .split(' ')
    // «93-тя» is the 93rd, which a name writes as «93».
    .map((word) => word.replace(/^(\d+)-[а-яіїє]{1,3}$/, '$1'))
    .map((word) => ({ inName: word, inCode: normalizeUnitCode(word) }));
  return units.filter(({ code, name }) => {
    const folded = foldForMatching(name);
    return words.every(({ inName, inCode }) => folded.includes(inName) || code.includes(inCode));
  });
}
