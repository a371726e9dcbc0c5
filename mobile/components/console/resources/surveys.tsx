import {
  MAX_SURVEY_QUESTIONS,
  surveyInput,
  type SurveyInput,
  type SurveyQuestionInput,
} from '@companion/core/api/surveys';
import { surveySlips } from '@companion/core/editing/slips';
import { hasOptions, QUESTION_KINDS } from '@companion/core/surveys/answers';
import { statusOfSurvey } from '@companion/core/surveys/lifecycle';
import { kyivDate } from '@companion/core/time/kyiv';
import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/forms/CheckboxField';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { consoleForm } from '@/lib/schemas/consoleForm';
import { now } from '@/lib/services/clock';
import { SURVEY_DAYS } from '@/lib/utils/surveyDays';
import { BLANK_OPTIONS, OptionsField } from '../fields/OptionsField';
import { PartList } from '../fields/PartList';
import { QuestionFields } from '../fields/QuestionFields';
import { SurveyDayField } from '../fields/SurveyDayField';
import { TitleField } from '../fields/TitleField';
import type { FieldsProps, Resource } from '../resource';
import { statusPill } from '../statusPill';
import { datesAndResponses, SurveyStanding } from '../SurveyStanding';

const BLANK_QUESTION: SurveyQuestionInput = { text: '', kind: 'single', options: BLANK_OPTIONS };

// A survey is closed by an action of its own.
const STATUS_CHOICES = ['draft', 'open'] as const;

function EditableQuestion({ question }: { question: number }): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<SurveyInput>();
  const kind = useWatch({ control, name: `questions.${question}.kind` });
  return (
    <>
      <QuestionFields question={question} kinds={QUESTION_KINDS} />
      {hasOptions(kind) && <OptionsField question={question} label={t('question.options')} />}
    </>
  );
}

function FrozenQuestions({ questions }: Pick<SurveyInput, 'questions'>): ReactElement {
  const { t } = useTranslation('console');
  return (
    <Section title={t('surveys.questions')}>
      <Banner icon="lock-outline" message={t('surveys.frozen')} />
      {questions.map(({ text, kind, options }, index) => (
        <Card key={index}>
          <ListRow title={text} subtitle={options.join(' · ') || t(`question.kinds.${kind}`)} />
        </Card>
      ))}
    </Section>
  );
}

function SurveyFields({ saved, save }: FieldsProps<'surveys'>): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<SurveyInput>();
  const stage = saved ? statusOfSurvey(saved, now()) : 'draft';
  return (
    <>
      {saved && stage !== 'draft' && (
        <SurveyStanding
          survey={saved}
          stage={stage}
          onClose={() => void save({ status: 'closed' })}
        />
      )}
      <TitleField />
      {stage === 'draft' && <SurveyDayField name="opensAt" />}
      {stage !== 'closed' && <SurveyDayField name="closesAt" />}
      {stage === 'draft' && (
        <ChoiceField
          control={control}
          name="status"
          label={t('surveys.status')}
          options={STATUS_CHOICES.map((value) => ({
            value,
            label: t(`status.${value}`),
            description: t(`surveys.statusEffect.${value}`),
          }))}
        />
      )}
      <CheckboxField
        control={control}
        name="resultsPublic"
        label={t('surveys.resultsPublic')}
        hint={t('surveys.resultsPublicHint')}
      />
      {saved && stage !== 'draft' ? (
        <FrozenQuestions questions={saved.questions} />
      ) : (
        <PartList
          name="questions"
          title={t('surveys.questions')}
          blank={BLANK_QUESTION}
          max={MAX_SURVEY_QUESTIONS}
        >
          {(at) => <EditableQuestion question={at} />}
        </PartList>
      )}
    </>
  );
}

export const surveys: Resource<'surveys'> = {
  icon: 'poll',
  summarise: (survey) => ({
    title: survey.title,
    detail: datesAndResponses(survey, survey.responseCount),
    status: statusPill(survey.scheduled ? 'scheduled' : survey.status),
  }),
  schemaFor: consoleForm(surveyInput, {
    dropHidden: (survey) => ({
      ...survey,
      questions: survey.questions.map((question) =>
        hasOptions(question.kind) ? question : { ...question, options: [] },
      ),
    }),
    slips: surveySlips,
  }),
  blank: () => ({
    title: '',
    opensAt: SURVEY_DAYS.opensAt.instantOf(kyivDate(now())),
    closesAt: SURVEY_DAYS.closesAt.instantOf(kyivDate(addWeeks(now(), 2))),
    status: 'draft',
    resultsPublic: false,
    questions: [BLANK_QUESTION],
  }),
  Fields: SurveyFields,
};
