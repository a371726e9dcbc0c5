import {
  courseInput,
  DEFAULT_PASS_PERCENT,
  MAX_LESSONS,
  MAX_TEST_QUESTIONS,
  TEST_QUESTION_KINDS,
  type CourseInput,
  type LessonInput,
  type TestQuestionInput,
} from '@companion/core/api/training';
import { courseSlips } from '@companion/core/editing/slips';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/forms/CheckboxField';
import { TextField } from '@/components/forms/TextField';
import { consoleForm } from '@/lib/schemas/consoleForm';
import { LinkField } from '../fields/LinkField';
import { MarkdownField } from '../fields/MarkdownField';
import { BLANK_OPTIONS } from '../fields/OptionsField';
import { PartList } from '../fields/PartList';
import { QuestionFields } from '../fields/QuestionFields';
import { TestOptionsField } from '../fields/TestOptionsField';
import { TitleField } from '../fields/TitleField';
import type { Resource } from '../resource';
import { statusPill } from '../statusPill';

const BLANK_LESSON: LessonInput = { title: '', body: '', videoUrl: '' };
const BLANK_QUESTION: TestQuestionInput = {
  text: '',
  kind: 'single',
  options: BLANK_OPTIONS,
  correct: [],
};

function CourseFields(): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<CourseInput>();
  return (
    <>
      <TitleField />
      <TextField control={control} name="authorName" label={t('courses.author')} />
      <TextField control={control} name="description" label={t('courses.description')} multiline />
      <TextField control={control} name="passPercent" label={t('courses.passPercent')} numeric />
      <PartList name="lessons" title={t('courses.lessons')} blank={BLANK_LESSON} max={MAX_LESSONS}>
        {(at) => (
          <>
            <TextField
              control={control}
              name={`lessons.${at}.title`}
              label={t('courses.lessonTitle')}
            />
            <MarkdownField control={control} name={`lessons.${at}.body`} />
            <LinkField
              control={control}
              name={`lessons.${at}.videoUrl`}
              label={t('field.video')}
              optional
            />
          </>
        )}
      </PartList>
      <PartList
        name="questions"
        title={t('courses.test')}
        blank={BLANK_QUESTION}
        max={MAX_TEST_QUESTIONS}
      >
        {(at) => (
          <>
            <QuestionFields question={at} kinds={TEST_QUESTION_KINDS} />
            <TestOptionsField question={at} />
          </>
        )}
      </PartList>
      <CheckboxField
        control={control}
        name="published"
        label={t('field.published')}
        hint={t('courses.publishedHint')}
      />
    </>
  );
}

export const courses: Resource<'courses'> = {
  icon: 'school',
  summarise: ({ title, authorName, published }) => ({
    title,
    detail: authorName,
    status: statusPill(published ? 'published' : 'draft'),
  }),
  schemaFor: consoleForm(courseInput, { slips: courseSlips }),
  blank: () => ({
    title: '',
    authorName: '',
    description: '',
    passPercent: DEFAULT_PASS_PERCENT,
    lessons: [BLANK_LESSON],
    questions: [BLANK_QUESTION],
    published: false,
  }),
  Fields: CourseFields,
};
