export const REPORT_TYPES = ['contract', 'returnAfterLeave', 'corpsTransfer'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** A member has at most one report of each type in these statuses. */
export const OPEN_STATUSES = ['draft', 'submitted', 'inReview', 'returned'] as const;
export const REPORT_STATUSES = [...OPEN_STATUSES, 'approved', 'rejected', 'withdrawn'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** The statuses in which the next step is a reviewer's. */
export const WAITING_STATUSES = ['submitted', 'inReview'] as const;

export const DECISIONS = ['approved', 'rejected', 'returned'] as const;
export type Decision = (typeof DECISIONS)[number];

/** A person's part in one report. A reviewer who files a report is its author, and nothing more. */
export type Party = 'author' | 'reviewer';

interface Transition {
  from: ReportStatus;
  to: ReportStatus;
  by: Party;
  needsComment?: true;
}

const TRANSITIONS: readonly Transition[] = [
  { from: 'draft', to: 'submitted', by: 'author' },
  { from: 'submitted', to: 'withdrawn', by: 'author' },
  { from: 'submitted', to: 'inReview', by: 'reviewer' },
  { from: 'inReview', to: 'approved', by: 'reviewer' },
  { from: 'inReview', to: 'rejected', by: 'reviewer', needsComment: true },
  { from: 'inReview', to: 'returned', by: 'reviewer', needsComment: true },
  { from: 'returned', to: 'submitted', by: 'author' },
  { from: 'returned', to: 'withdrawn', by: 'author' },
];

export function canMove(from: ReportStatus, to: ReportStatus, by: Party): boolean {
  return TRANSITIONS.some((step) => step.from === from && step.to === to && step.by === by);
}

/** Who moves reports into that status; nobody moves one back to a draft. */
export function moverInto(to: ReportStatus): Party | undefined {
  return TRANSITIONS.find((step) => step.to === to)?.by;
}

export function needsComment(to: ReportStatus): boolean {
  return TRANSITIONS.some((step) => step.to === to && step.needsComment);
}

export function isOpen(status: ReportStatus): boolean {
  return OPEN_STATUSES.some((open) => open === status);
}

export function isWaiting(status: ReportStatus): boolean {
  return WAITING_STATUSES.some((waiting) => waiting === status);
}

export function isDecision(status: ReportStatus): status is Decision {
  return DECISIONS.some((decision) => decision === status);
}
