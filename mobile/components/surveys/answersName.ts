import { surveyTitleOf, type UnsentAnswers } from '@/lib/services/content/surveys';
import { i18n } from '@/lib/utils/i18n';

export function answersName(item: UnsentAnswers): string {
  const title = surveyTitleOf(item);
  return title ? i18n.t('surveys:answersTo', { title }) : i18n.t('surveys:someAnswers');
}

export const refusalTitle = (item: UnsentAnswers): string =>
  i18n.t('reports:outbox.markRefused', { name: answersName(item) });
