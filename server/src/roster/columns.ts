import { oneOf, textOf, type Cell } from '../imports/cells';
import type { Columns } from '../imports/columns';
import { readDate } from '../imports/dates';
import type { Values } from '../imports/rows';
import {
  readContractEnd,
  readCorps,
  readDefenderIdNumber,
  readEmail,
  readNamePart,
  readServiceNumber,
  readUnitCode,
} from './cells';
import { NAME_PARTS, readFullName } from './fullName';
import { notAPerson } from './notAPerson';
import { readRank } from './readRank';
import { HEADERS, ROLE_WORDS, STATUS_WORDS } from './spellings';

const MAX_LINE_LENGTH = 300;

const readLine = (cell: Cell): string => textOf(cell, MAX_LINE_LENGTH);

const readRole = oneOf(ROLE_WORDS, 'must be member, reviewer or editor');
const readStatus = oneOf(STATUS_WORDS, 'must be valid, suspended or revoked');

export const UNIT_COLUMNS = {
  code: { ...HEADERS.code, read: readUnitCode },
  name: { ...HEADERS.name, read: readLine },
  corps: { ...HEADERS.corps, read: readCorps },
} satisfies Columns;

/** In the order of the export. */
export const RECORD_COLUMNS = {
  service_number: { ...HEADERS.service_number, read: readServiceNumber },
  email: { ...HEADERS.email, read: readEmail },
  last_name: { ...HEADERS.last_name, read: readNamePart },
  first_name: { ...HEADERS.first_name, read: readNamePart },
  patronymic: { ...HEADERS.patronymic, read: readNamePart },
  birth_date: { ...HEADERS.birth_date, read: readDate },
  rank: { ...HEADERS.rank, read: readRank },
  position: { ...HEADERS.position, read: readLine },
  unit_code: { ...HEADERS.unit_code, read: readUnitCode },
  role: { ...HEADERS.role, read: readRole },
  issuer: { ...HEADERS.issuer, read: readLine },
  document_status: { ...HEADERS.document_status, read: readStatus },
  defender_id_number: { ...HEADERS.defender_id_number, read: readDefenderIdNumber },
  defender_id_valid_until: { ...HEADERS.defender_id_valid_until, read: readDate },
  contract_end: { ...HEADERS.contract_end, read: readContractEnd },
} satisfies Columns;

/** A file of records may also be a unit's journal. */
export const RECORD_TABLE = {
  columns: {
    ...RECORD_COLUMNS,
    full_name: {
      ...HEADERS.full_name,
      read: readFullName,
      parts: NAME_PARTS,
      yieldsTo: ['last_name', 'first_name'],
    },
  } satisfies Columns,
  skippedAs: notAPerson,
};

export type RecordColumn = keyof typeof RECORD_COLUMNS;
export type RecordValues = Values<typeof RECORD_COLUMNS>;
