import type { PersonItem } from '@companion/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/theme';

export function StopPills({ person }: { person: PersonItem }): ReactElement | null {
  const { t } = useTranslation('people', { keyPrefix: 'field' });
  const revoked = person.document === 'revoked';
  if (!person.frozen && !person.suspended && !revoked) return null;
  return (
    <View style={styles.pills}>
      {person.frozen && <Pill variant="solid" icon="ac-unit" label={t('frozen')} />}
      {person.suspended && <Pill variant="danger" icon="pause" label={t('suspended')} />}
      {revoked && <Pill variant="danger" icon="block" label={t('documentRevoked')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
