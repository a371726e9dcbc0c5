import type { ReportEvent } from '@companion/core/api/reports';
import { findRank } from '@companion/core/people/ranks';
import { formatPhone } from '@companion/core/reports/phone';
import type { AgreedContract } from '@companion/core/reports/terms';
import type { ReportStatus, ReportType } from '@companion/core/reports/transitions';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import type { StoredReport } from '../reading';
import { refuse } from '../refuse';
import type { ReportRow } from '../tables';

/** The text of a printed report. It is Ukrainian, whatever language its reader uses in the app. */
export interface Printout {
  addressee: string;
  request: string[];
  signature: { position: string; rank: string; name: string; date: string };
  decision: string[];
  history: { time: string; text: string }[];
  footer: string;
}

const STATUS: Record<ReportStatus, string> = {
  draft: 'Чернетка',
  submitted: 'Подано',
  inReview: 'Узято на розгляд',
  returned: 'Повернуто на доопрацювання',
  approved: 'Погоджено',
  rejected: 'Відхилено',
  withdrawn: 'Відкликано',
};

const plurals = new Intl.PluralRules('uk');
const MONTHS: Partial<Record<Intl.LDMLPluralRule, string>> = { one: 'місяць', few: 'місяці' };

export function monthsInWords(months: number): string {
  return `${months} ${MONTHS[plurals.select(months)] ?? 'місяців'}`;
}

const kyivTime = new Intl.DateTimeFormat('uk', { timeZone: 'Europe/Kyiv', timeStyle: 'short' });
const dayOf = (at: Date | string): string => dottedDate(kyivDate(new Date(at)));
const timeOf = (at: string): string => `${dayOf(at)} ${kyivTime.format(new Date(at))}`;

function contractRequest({ term, expectedStart, expectedEnd }: AgreedContract): string[] {
  return [
    `Прошу укласти зі мною контракт про проходження військової служби строком на ` +
      `${monthsInWords(term.months)} (вид контракту: «${term.title.uk}»).`,
    `Очікуваний початок – ${dottedDate(expectedStart)}, очікуване завершення – ` +
      `${dottedDate(expectedEnd)}. Остаточні дати визначає наказ.`,
    `Умови контракту (редакція ${term.version}): ${term.conditions.uk}`,
    'Зазначені умови мені відомі, і я з ними погоджуюся.',
  ];
}

const REQUESTS: Record<ReportType, (row: ReportRow) => string[]> = {
  contract: ({ contract }) => (contract ? contractRequest(contract) : []),
  returnAfterLeave: ({ payload: { leftOn = '', reason }, requestedUnit }) => [
    'Прошу дозволити мені продовжити військову службу після самовільного залишення ' +
      `військової частини ${dottedDate(leftOn)}.`,
    `Причина залишення: ${reason}`,
    ...(requestedUnit ? [`Бажаю служити у військовій частині ${requestedUnit.code}.`] : []),
  ],
  corpsTransfer: ({ requestedUnit }) => [
    'Прошу перевести мене для подальшого проходження військової служби до військової частини ' +
      `${requestedUnit?.code} (${requestedUnit?.corps} армійський корпус).`,
  ],
};

function historyLine({ toStatus, actorName, comment, movedToUnit }: ReportEvent): string {
  if (movedToUnit) return `Передано до військової частини ${movedToUnit}`;
  const line = `${STATUS[toStatus]}: ${actorName}`;
  return comment ? `${line}\nКоментар: ${comment}` : line;
}

function decisionOf({ row, events }: StoredReport): string[] {
  if (row.status === 'submitted' || row.status === 'inReview') return ['Рішення ще не ухвалено.'];
  const last = events.findLast((event) => !event.movedToUnit);
  return [
    `${STATUS[row.status]} ${dayOf(last?.at ?? row.updatedAt)}. ${last?.actorName}.`,
    ...(row.comment ? [`Коментар: ${row.comment}`] : []),
  ];
}

export function printoutOf(stored: StoredReport): Printout {
  const { row, events, unitCode } = stored;
  const { signatory, submittedAt, payload } = row;
  if (!signatory || !submittedAt) throw refuse(409, 'notSubmitted');
  return {
    addressee: `Командиру військової частини ${unitCode}`,
    request: [
      ...REQUESTS[row.type](row),
      ...(payload.note ? [`Додатково повідомляю: ${payload.note}`] : []),
      `Особистий номер: ${signatory.serviceNumber}. Телефон: ${formatPhone(payload.phone ?? '')}.`,
    ],
    signature: {
      position: `${signatory.position ?? 'Військовослужбовець'} військової частини ${signatory.unitCode}`,
      rank: findRank(signatory.rankId)?.uk ?? '',
      name: `${signatory.firstName} ${signatory.lastName.toLocaleUpperCase('uk')}`,
      date: dayOf(submittedAt),
    },
    decision: decisionOf(stored),
    history: events.map((event) => ({ time: timeOf(event.at), text: historyLine(event) })),
    footer: `Рапорт ${row.id}`,
  };
}
