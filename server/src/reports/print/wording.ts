import type { ReportEvent } from '@companion/core/api/reports';
import { normalizeUnitCode } from '@companion/core/people/identifiers';
import { findRank } from '@companion/core/people/ranks';
import { awaitsOrder, may } from '@companion/core/reports/actions';
import { STATUS_NAMES } from '@companion/core/reports/names';
import type { ContractOrder } from '@companion/core/reports/order';
import { formatPhone } from '@companion/core/reports/phone';
import type { AgreedContract } from '@companion/core/reports/terms';
import { isWaiting, type ReportStatus, type ReportType } from '@companion/core/reports/transitions';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import type { StoredReport } from '../reading';
import { refuse } from '../refuse';
import type { ReportRow, Signatory } from '../tables';

/** The text of a printed report. It is Ukrainian, whatever language its reader uses in the app. */
export interface Printout {
  registration: string;
  addressee: string;
  /** Stands in the resolution's place on a report that is no longer the commander's to resolve. */
  stamp: string | null;
  subtitle: string | null;
  request: string[];
  signature: { position: string; rank: string; name: string; date: string };
  decision: string[];
  history: { time: string; text: string }[];
  footer: string;
}

const STATUS: Record<ReportStatus, string> = {
  ...STATUS_NAMES.uk,
  inReview: 'Узято на розгляд',
  returned: 'Повернуто на доопрацювання',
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

const REQUESTS: Record<ReportType, (row: ReportRow, signatory: Signatory) => string[]> = {
  contract: ({ contract }) => (contract ? contractRequest(contract) : []),
  returnAfterLeave: ({ payload: { leftOn = '', reason }, requestedUnit }, { unitCode }) => [
    'Прошу дозволити мені продовжити військову службу після самовільного залишення ' +
      `військової частини ${unitCode}.`,
    `Дата залишення: ${dottedDate(leftOn)}.`,
    `Причина залишення: ${reason}`,
    ...(requestedUnit ? [`Бажаю служити у військовій частині ${requestedUnit.code}.`] : []),
  ],
  corpsTransfer: ({ requestedUnit }) => [
    'Прошу перевести мене для подальшого проходження військової служби до військової частини ' +
      `${requestedUnit?.code} (${requestedUnit?.corps} армійський корпус).`,
  ],
};

function orderLine({ number, date, start, end }: ContractOrder): string {
  return `Наказ № ${number} від ${dottedDate(date)}: контракт з ${dottedDate(start)} до ${dottedDate(end)}.`;
}

function historyLine(event: ReportEvent, earlier: ReportEvent | undefined): string {
  const { fromStatus, toStatus, actorName, comment, movedToUnit, order } = event;
  if (movedToUnit) return `Передано до військової частини ${movedToUnit}`;
  if (order) {
    return `${earlier?.order ? 'Виправлено запис про наказ' : 'Внесено наказ'}: ${actorName}\n${orderLine(order)}`;
  }
  const again = fromStatus === 'returned' && toStatus === 'submitted';
  const line = `${again ? 'Подано повторно' : STATUS[toStatus]}: ${actorName}`;
  return comment ? `${line}\nКоментар: ${comment}` : line;
}

/** The entry that gave the report its present status. */
function lastMove({ row, events }: StoredReport): { day: string; actorName?: string | null } {
  const event = events.findLast(({ fromStatus, toStatus }) => fromStatus !== toStatus);
  return { day: dayOf(event?.at ?? row.updatedAt), actorName: event?.actorName };
}

function decisionOf(stored: StoredReport): string[] {
  const { row, decider } = stored;
  if (isWaiting(row.status)) return ['Рішення ще не ухвалено.'];
  const { day, actorName } = lastMove(stored);
  if (row.status === 'withdrawn') return [`Рапорт відкликано ${day}, і розгляду він не підлягає.`];
  const rank = decider?.rankId && findRank(decider.rankId)?.uk;
  const officer = [decider?.position, rank, actorName].filter(Boolean).join(' ');
  return [
    `${STATUS[row.status]} ${day}. ${officer}.`,
    ...(row.comment ? [`Коментар: ${row.comment}`] : []),
    ...(row.order ? [orderLine(row.order)] : []),
    ...(awaitsOrder(row) ? ['Наказ ще не внесено.'] : []),
  ];
}

/** A journal often writes a post in full, with its unit. */
export function postInUnit({
  position,
  unitCode,
}: Pick<Signatory, 'position' | 'unitCode'>): string {
  const post = position ?? 'Військовослужбовець';
  if (normalizeUnitCode(post).includes(unitCode)) return post;
  const endsWithUnit = /(військової частини|в\/ч)$/i.test(post);
  return `${post} ${endsWithUnit ? '' : 'військової частини '}${unitCode}`;
}

export function printoutOf(stored: StoredReport): Printout {
  const { row, events, revisions } = stored;
  const { signatory, submittedAt, payload, registerNumber } = row;
  if (!may('author', 'print', row) || !signatory || !submittedAt) throw refuse(409, 'notSubmitted');
  const firstFiled = dayOf(revisions[0]?.submittedAt ?? submittedAt);
  const withdrawn = row.status === 'withdrawn';
  return {
    registration: `Реєстраційний № ${registerNumber} від ${firstFiled}`,
    addressee: `Командиру військової частини ${signatory.unitCode}`,
    stamp: withdrawn ? `ВІДКЛИКАНО\n${lastMove(stored).day}` : null,
    subtitle:
      row.submissions > 1
        ? `(подано повторно після доопрацювання; уперше подано ${firstFiled})`
        : null,
    request: [
      ...REQUESTS[row.type](row, signatory),
      ...(payload.note ? [`Додатково повідомляю: ${payload.note}`] : []),
      `Особистий номер: ${signatory.serviceNumber}. Телефон: ${formatPhone(payload.phone ?? '')}.`,
    ],
    signature: {
      position: postInUnit(signatory),
      rank: findRank(signatory.rankId)?.uk ?? '',
      name: `${signatory.firstName} ${signatory.lastName.toLocaleUpperCase('uk')}`,
      date: dayOf(submittedAt),
    },
    decision: decisionOf(stored),
    history: events.map((event, index) => ({
      time: timeOf(event.at),
      text: historyLine(event, events[index - 1]),
    })),
    footer: `Рапорт № ${registerNumber}${withdrawn ? ' (відкликано)' : ''} · ${row.id}`,
  };
}
