import type { Person } from '@companion/core/api/people';
import { takesAway } from '@companion/core/people/statusChange';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { STATUS_CHANGES, statusFormsFor, type StatusForm } from '@/lib/schemas/personForms';
import { openForm } from './links';

const ICONS: Record<StatusForm, IconName> = {
  freeze: 'ac-unit',
  signOut: 'phonelink-erase',
  suspend: 'pause',
  revokeDocument: 'block',
  revokeDefenderId: 'block',
  unfreeze: 'lock-open',
  liftSuspension: 'play-arrow',
  restoreDocument: 'restore',
  restoreDefenderId: 'restore',
};

export function AccessSection({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation('people');
  const forms = statusFormsFor(person).filter(
    (form) => person.secondReviewer || takesAway(STATUS_CHANGES[form]),
  );
  if (forms.length === 0) return null;
  return (
    <Section title={t('access')}>
      <Card>
        {forms.map((form) => (
          <ListRow
            key={form}
            icon={ICONS[form]}
            title={t(`forms.${form}.title`)}
            subtitle={t(`forms.${form}.when`)}
            onPress={() => openForm(person.id, form)}
          />
        ))}
      </Card>
    </Section>
  );
}
