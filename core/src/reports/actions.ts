import { canMove, type Party, type ReportStatus, type ReportType } from './transitions';

interface Subject {
  type: ReportType;
  status: ReportStatus;
}

const takesOrder = ({ type, status }: Subject): boolean =>
  type === 'contract' && status === 'approved';

const ACTIONS = {
  edit: ({ status }, by) => canMove(status, 'submitted', by),
  saveDraft: ({ status }, by) => by === 'author' && status === 'draft',
  delete: ({ status }, by) => by === 'author' && status === 'draft',
  withdraw: ({ status }, by) => canMove(status, 'withdrawn', by),
  startReview: ({ status }, by) => canMove(status, 'inReview', by),
  decide: ({ status }, by) => canMove(status, 'approved', by),
  recordOrder: (report, by) => by === 'reviewer' && takesOrder(report),
  print: ({ status }) => status !== 'draft',
} satisfies Record<string, (report: Subject, by: Party) => boolean>;

export type ReportAction = keyof typeof ACTIONS;

/** The screens offer, and the server accepts, exactly what this allows. */
export function may(party: Party, action: ReportAction, report: Subject): boolean {
  return ACTIONS[action](report, party);
}

export function awaitsOrder(report: Subject & { order: object | null }): boolean {
  return takesOrder(report) && !report.order;
}
