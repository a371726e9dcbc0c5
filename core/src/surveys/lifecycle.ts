export const SURVEY_STATUSES = ['draft', 'open', 'closed'] as const;
export type SurveyStatus = (typeof SURVEY_STATUSES)[number];

/** With fewer, a reader who knows who took part could guess who said what. */
export const MIN_RESPONSES_FOR_RESULTS = 5;

interface Schedule {
  /** As the editor set it. */
  status: SurveyStatus;
  opensAt: Date;
  closesAt: Date;
}

/** A survey is a draft until its opening time, and closed from its closing time. */
export function surveyStatusAt({ status, opensAt, closesAt }: Schedule, now: Date): SurveyStatus {
  if (status === 'draft' || now < opensAt) return 'draft';
  return now < closesAt ? status : 'closed';
}

/** The same, for a survey as the API gives it. */
export function statusOfSurvey(
  { status, opensAt, closesAt }: { status: SurveyStatus; opensAt: string; closesAt: string },
  now: Date,
): SurveyStatus {
  return surveyStatusAt({ status, opensAt: new Date(opensAt), closesAt: new Date(closesAt) }, now);
}

export type ResultsRefusal = 'resultsPrivate' | 'surveyNotClosed' | 'tooFewResponses';

/** Why this reader may not see the results, or null if they may. */
export function resultsRefusal(
  survey: Schedule & { resultsPublic: boolean; responseCount: number },
  isEditor: boolean,
  now: Date,
): ResultsRefusal | null {
  if (!survey.resultsPublic && !isEditor) return 'resultsPrivate';
  if (surveyStatusAt(survey, now) !== 'closed') return 'surveyNotClosed';
  return survey.responseCount < MIN_RESPONSES_FOR_RESULTS ? 'tooFewResponses' : null;
}
