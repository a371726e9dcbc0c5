import type { Bilingual, Language } from '@companion/core/people/language';
import { fullNameOf } from '@companion/core/people/names';
import { findRank } from '@companion/core/people/ranks';
import { STATUS_NAMES, TYPE_NAMES } from '@companion/core/reports/names';
import { formatPhone } from '@companion/core/reports/phone';
import { kyivDate, type IsoDate } from '@companion/core/time/kyiv';
import type { QueueRow } from '../queue';
import type { ReportRow } from '../tables';
import { textCell } from './textCell';

export type ExportedRow = QueueRow & Pick<ReportRow, 'payload' | 'comment'>;

type Reader<Value> = (row: ExportedRow, language: Language) => Value | null | undefined;

interface Column {
  title: Bilingual;
  cell: Reader<string | number>;
}

/** Excel reads a whole number and `YYYY-MM-DD` alike in every regional setting. */
const value = (uk: string, en: string, cell: Reader<IsoDate | number>): Column => ({
  title: { uk, en },
  cell,
});

const text = (uk: string, en: string, read: Reader<string>): Column =>
  value(uk, en, (row, language) => textCell(read(row, language)));

export const COLUMNS: Column[] = [
  text('Реєстраційний номер', 'Register number', (row) => row.registerNumber),
  value('Подано', 'Submitted', ({ submittedAt }) => submittedAt && kyivDate(submittedAt)),
  text('Тип', 'Type', ({ type }, language) => TYPE_NAMES[language][type]),
  text('Статус', 'Status', ({ status }, language) => STATUS_NAMES[language][status]),
  text('ПІБ', 'Name', (row) => fullNameOf(row.signatory)),
  text('Звання', 'Rank', (row, language) => findRank(row.signatory.rankId)?.[language]),
  text('Особистий номер', 'Service number', (row) => row.signatory.serviceNumber),
  text('Посада', 'Position', (row) => row.signatory.position),
  text('Телефон', 'Phone', (row) => formatPhone(row.payload.phone ?? '')),
  value('Розгляд до', 'Review due', (row) => row.dueOn),
  value('Остання зміна', 'Last changed', (row) => kyivDate(row.updatedAt)),
  text('Контракт', 'Contract', ({ term }, language) => term?.title[language]),
  value('Місяців', 'Months', ({ term }) => term?.months),
  text('Номер наказу', 'Order number', ({ order }) => order?.number),
  value('Дата наказу', 'Order date', ({ order }) => order?.date),
  value('Початок контракту', 'Contract start', ({ order }) => order?.start),
  value('Завершення контракту', 'Contract end', ({ order }) => order?.end),
  text('Бажана частина', 'Unit asked for', (row) => row.requestedUnit?.code),
  value('Дата залишення частини', 'Date of leaving', (row) => row.payload.leftOn),
  text('Причина або примітка', 'Reason or note', ({ payload }) => payload.reason ?? payload.note),
  text('Коментар до рішення', 'Reviewer’s comment', (row) => row.comment),
];
