import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/lib/stores/session';
import { PersonRow } from '../PersonRow';
import { unitLabel } from '../wording';

/** What the report takes from the service record, which the member cannot edit. */
export function AuthorCard(): ReactElement {
  const { t } = useTranslation('reports');
  const user = useUser();
  return (
    <Section title={t('form.fromRecord')}>
      <Card>
        <PersonRow person={user} />
        {user.position ? <DetailRow label={t('record.position')} value={user.position} /> : null}
        <DetailRow
          label={t('record.unit')}
          value={unitLabel({ code: user.unitCode, name: user.unitName })}
        />
      </Card>
    </Section>
  );
}
