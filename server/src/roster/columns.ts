import type { Role } from '@companion/core/api/account';
import type { DocumentStatus } from '@companion/core/api/documents';
import { oneOf, textOf, type Cell } from '../imports/cells';
import { readDate } from '../imports/dates';
import type { Columns } from '../imports/header';
import type { Values } from '../imports/rows';
import {
  readCorps,
  readDefenderIdNumber,
  readEmail,
  readNamePart,
  readRank,
  readServiceNumber,
  readUnitCode,
} from './cells';

const MAX_LINE_LENGTH = 300;

const readLine = (cell: Cell): string => textOf(cell, MAX_LINE_LENGTH);

const readRole = oneOf<Role>(
  [['member', 'військовослужбовець'], ['reviewer'], ['editor', 'редактор']],
  'must be member, reviewer or editor',
);

const readStatus = oneOf<DocumentStatus>(
  [
    ['valid', 'дійсний', 'чинний'],
    ['suspended', 'призупинений', 'призупинено'],
    ['revoked', 'анульований', 'анульовано', 'відкликаний', 'відкликано'],
  ],
  'must be valid, suspended or revoked',
);

export const UNIT_COLUMNS = {
  code: { uk: 'Код', read: readUnitCode },
  name: { uk: 'Назва', read: readLine },
  corps: { uk: 'Корпус', read: readCorps },
} satisfies Columns;

/** In the order of the export. */
export const RECORD_COLUMNS = {
  service_number: { uk: 'Особистий номер', read: readServiceNumber },
  email: { uk: 'Електронна пошта', read: readEmail },
  last_name: { uk: 'Прізвище', read: readNamePart },
  first_name: { uk: "Ім'я", read: readNamePart },
  patronymic: { uk: 'По батькові', read: readNamePart },
  birth_date: { uk: 'Дата народження', read: readDate },
  rank: { uk: 'Звання', read: readRank },
  position: { uk: 'Посада', read: readLine },
  unit_code: { uk: 'Військова частина', read: readUnitCode },
  role: { uk: 'Роль', read: readRole },
  issuer: { uk: 'Орган видачі', read: readLine },
  document_status: { uk: 'Статус документа', read: readStatus },
  defender_id_number: { uk: 'Номер ID захисника', read: readDefenderIdNumber },
  defender_id_valid_until: { uk: 'ID захисника дійсний до', read: readDate },
  contract_end: { uk: 'Кінець контракту', read: readDate },
} satisfies Columns;

export type RecordColumn = keyof typeof RECORD_COLUMNS;
export type RecordValues = Values<typeof RECORD_COLUMNS>;
