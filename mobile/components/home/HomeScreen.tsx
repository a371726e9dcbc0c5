import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinInvitation } from '@/components/lock/PinInvitation';
import { PostRow } from '@/components/pulse/PostRow';
import { ContractReminder } from '@/components/reports/MyContract';
import { UnsentMark } from '@/components/reports/UnsentMark';
import { SurveyCard } from '@/components/surveys/SurveyCard';
import { CourseSummary } from '@/components/training/CourseSummary';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { MissingData } from '@/components/ui/QueryStates';
import { Section } from '@/components/ui/Section';
import { useHome, type HomeBlocks } from '@/lib/hooks/content/useHome';
import { DocumentShortcut } from './DocumentShortcut';
import { NewSignIns } from './NewSignIns';
import { StatisticsCard } from './StatisticsCard';

const CATEGORIES_SHOWN = 4;

function Blocks({ statistics, surveys, course, posts }: HomeBlocks) {
  const { t } = useTranslation('home');
  return (
    <>
      {statistics && (
        <Section title={t('statistics.title')} onOpen={() => router.push('/statistics')}>
          <StatisticsCard series={statistics} limit={CATEGORIES_SHOWN} />
        </Section>
      )}
      {surveys.length > 0 && (
        <Section title={t('surveys')} onOpen={() => router.push('/surveys')}>
          {surveys.map((survey) => (
            <SurveyCard key={survey.id} survey={survey} />
          ))}
        </Section>
      )}
      {course && (
        <Section title={t('continueLearning')} onOpen={() => router.navigate('/training')}>
          <CourseSummary course={course} />
        </Section>
      )}
      {posts.length > 0 && (
        <Section title={t('latestPosts')} onOpen={() => router.navigate('/pulse')}>
          <Card>
            {posts.map((post) => (
              <PostRow key={post.id} post={post} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const home = useHome();
  // The way to the document never waits for the rest, so the page gets its query only with data.
  // Pull to refresh is there from the start: adding it later remounts a half-typed PIN.
  return (
    <Page title={t('tabs.home')} leading="menu" query={home.data && home} onRefresh={home.refetch}>
      <DocumentShortcut />
      <PinInvitation />
      <NewSignIns />
      <UnsentMark />
      <ContractReminder />
      {home.data ? <Blocks {...home.data} /> : <MissingData query={home} />}
    </Page>
  );
}
