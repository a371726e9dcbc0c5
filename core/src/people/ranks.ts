import type { Language } from './language';

export const RANK_CATEGORIES = ['private', 'nco', 'officer'] as const;
export type RankCategory = (typeof RANK_CATEGORIES)[number];

export interface Rank extends Record<Language, string> {
  id: number;
  category: RankCategory;
}

/** Ukrainian names and categories follow article 5 of Law 2232-XII. Ids go into QR codes: never change one. */
export const RANKS: readonly Rank[] = [
  { id: 1, category: 'private', uk: 'рекрут', en: 'Recruit' },
  { id: 2, category: 'private', uk: 'солдат', en: 'Private' },
  { id: 3, category: 'private', uk: 'старший солдат', en: 'Senior Private' },
  { id: 4, category: 'nco', uk: 'молодший сержант', en: 'Junior Sergeant' },
  { id: 5, category: 'nco', uk: 'сержант', en: 'Sergeant' },
  { id: 6, category: 'nco', uk: 'старший сержант', en: 'Senior Sergeant' },
  { id: 7, category: 'nco', uk: 'головний сержант', en: 'Chief Sergeant' },
  { id: 8, category: 'nco', uk: 'штаб-сержант', en: 'Staff Sergeant' },
  { id: 9, category: 'nco', uk: 'майстер-сержант', en: 'Master Sergeant' },
  { id: 10, category: 'nco', uk: 'старший майстер-сержант', en: 'Senior Master Sergeant' },
  { id: 11, category: 'nco', uk: 'головний майстер-сержант', en: 'Chief Master Sergeant' },
  { id: 12, category: 'officer', uk: 'молодший лейтенант', en: 'Junior Lieutenant' },
  { id: 13, category: 'officer', uk: 'лейтенант', en: 'Lieutenant' },
  { id: 14, category: 'officer', uk: 'старший лейтенант', en: 'Senior Lieutenant' },
  { id: 15, category: 'officer', uk: 'капітан', en: 'Captain' },
  { id: 16, category: 'officer', uk: 'майор', en: 'Major' },
  { id: 17, category: 'officer', uk: 'підполковник', en: 'Lieutenant Colonel' },
  { id: 18, category: 'officer', uk: 'полковник', en: 'Colonel' },
  { id: 19, category: 'officer', uk: 'бригадний генерал', en: 'Brigadier General' },
  { id: 20, category: 'officer', uk: 'генерал-майор', en: 'Major General' },
  { id: 21, category: 'officer', uk: 'генерал-лейтенант', en: 'Lieutenant General' },
  { id: 22, category: 'officer', uk: 'генерал', en: 'General' },
  { id: 102, category: 'private', uk: 'матрос', en: 'Seaman' },
  { id: 103, category: 'private', uk: 'старший матрос', en: 'Senior Seaman' },
  { id: 104, category: 'nco', uk: 'старшина 2 статті', en: 'Petty Officer 2nd Class' },
  { id: 105, category: 'nco', uk: 'старшина 1 статті', en: 'Petty Officer 1st Class' },
  { id: 106, category: 'nco', uk: 'головний старшина', en: 'Chief Petty Officer' },
  { id: 107, category: 'nco', uk: 'головний корабельний старшина', en: 'Chief Ship Petty Officer' },
  { id: 108, category: 'nco', uk: 'штаб-старшина', en: 'Staff Petty Officer' },
  { id: 109, category: 'nco', uk: 'майстер-старшина', en: 'Master Petty Officer' },
  { id: 110, category: 'nco', uk: 'старший майстер-старшина', en: 'Senior Master Petty Officer' },
  { id: 111, category: 'nco', uk: 'головний майстер-старшина', en: 'Chief Master Petty Officer' },
  { id: 115, category: 'officer', uk: 'капітан-лейтенант', en: 'Captain-Lieutenant' },
  { id: 116, category: 'officer', uk: 'капітан 3 рангу', en: 'Captain 3rd Rank' },
  { id: 117, category: 'officer', uk: 'капітан 2 рангу', en: 'Captain 2nd Rank' },
  { id: 118, category: 'officer', uk: 'капітан 1 рангу', en: 'Captain 1st Rank' },
  { id: 119, category: 'officer', uk: 'коммодор', en: 'Commodore' },
  { id: 120, category: 'officer', uk: 'контр-адмірал', en: 'Rear Admiral' },
  { id: 121, category: 'officer', uk: 'віце-адмірал', en: 'Vice Admiral' },
  { id: 122, category: 'officer', uk: 'адмірал', en: 'Admiral' },
  {
    id: 212,
    category: 'officer',
    uk: 'молодший лейтенант медичної служби',
    en: 'Junior Lieutenant (Medical Service)',
  },
  {
    id: 213,
    category: 'officer',
    uk: 'лейтенант медичної служби',
    en: 'Lieutenant (Medical Service)',
  },
  {
    id: 214,
    category: 'officer',
    uk: 'старший лейтенант медичної служби',
    en: 'Senior Lieutenant (Medical Service)',
  },
  { id: 215, category: 'officer', uk: 'капітан медичної служби', en: 'Captain (Medical Service)' },
  { id: 216, category: 'officer', uk: 'майор медичної служби', en: 'Major (Medical Service)' },
  {
    id: 217,
    category: 'officer',
    uk: 'підполковник медичної служби',
    en: 'Lieutenant Colonel (Medical Service)',
  },
  {
    id: 218,
    category: 'officer',
    uk: 'полковник медичної служби',
    en: 'Colonel (Medical Service)',
  },
  {
    id: 219,
    category: 'officer',
    uk: 'бригадний генерал медичної служби',
    en: 'Brigadier General (Medical Service)',
  },
  {
    id: 220,
    category: 'officer',
    uk: 'генерал-майор медичної служби',
    en: 'Major General (Medical Service)',
  },
  {
    id: 312,
    category: 'officer',
    uk: 'молодший лейтенант юстиції',
    en: 'Junior Lieutenant (Justice)',
  },
  { id: 313, category: 'officer', uk: 'лейтенант юстиції', en: 'Lieutenant (Justice)' },
  {
    id: 314,
    category: 'officer',
    uk: 'старший лейтенант юстиції',
    en: 'Senior Lieutenant (Justice)',
  },
  { id: 315, category: 'officer', uk: 'капітан юстиції', en: 'Captain (Justice)' },
  { id: 316, category: 'officer', uk: 'майор юстиції', en: 'Major (Justice)' },
  { id: 317, category: 'officer', uk: 'підполковник юстиції', en: 'Lieutenant Colonel (Justice)' },
  { id: 318, category: 'officer', uk: 'полковник юстиції', en: 'Colonel (Justice)' },
  {
    id: 319,
    category: 'officer',
    uk: 'бригадний генерал юстиції',
    en: 'Brigadier General (Justice)',
  },
  { id: 320, category: 'officer', uk: 'генерал-майор юстиції', en: 'Major General (Justice)' },
  {
    id: 412,
    category: 'officer',
    uk: 'молодший лейтенант капеланської служби',
    en: 'Junior Lieutenant (Chaplaincy)',
  },
  {
    id: 413,
    category: 'officer',
    uk: 'лейтенант капеланської служби',
    en: 'Lieutenant (Chaplaincy)',
  },
  {
    id: 414,
    category: 'officer',
    uk: 'старший лейтенант капеланської служби',
    en: 'Senior Lieutenant (Chaplaincy)',
  },
  { id: 415, category: 'officer', uk: 'капітан капеланської служби', en: 'Captain (Chaplaincy)' },
  { id: 416, category: 'officer', uk: 'майор капеланської служби', en: 'Major (Chaplaincy)' },
  {
    id: 417,
    category: 'officer',
    uk: 'підполковник капеланської служби',
    en: 'Lieutenant Colonel (Chaplaincy)',
  },
  { id: 418, category: 'officer', uk: 'полковник капеланської служби', en: 'Colonel (Chaplaincy)' },
  // No longer conferred, but personnel files still hold them.
  { id: 502, category: 'private', uk: 'рядовий', en: 'Private (former rank)' },
  { id: 507, category: 'nco', uk: 'старшина', en: 'Sergeant Major (former rank)' },
  { id: 508, category: 'nco', uk: 'прапорщик', en: 'Warrant Officer' },
  { id: 509, category: 'nco', uk: 'старший прапорщик', en: 'Senior Warrant Officer' },
  { id: 608, category: 'nco', uk: 'мічман', en: 'Naval Warrant Officer' },
  { id: 609, category: 'nco', uk: 'старший мічман', en: 'Senior Naval Warrant Officer' },
];

const RANKS_BY_ID = new Map(RANKS.map((rank) => [rank.id, rank]));

export function findRank(id: number): Rank | undefined {
  return RANKS_BY_ID.get(id);
}
