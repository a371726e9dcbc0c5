import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { askToConfirm } from '@/lib/services/confirm';

interface PartListProps {
  name: 'lessons' | 'questions';
  title: string;
  blank: object;
  max: number;
  children: (index: number) => ReactNode;
}

/** The lessons or questions inside an entry: a card for each, which can be moved or removed. */
export function PartList({ name, title, blank, max, children }: PartListProps): ReactElement {
  const { t } = useTranslation(['console', 'common']);
  const { getFieldState, formState } = useFormContext();
  const { fields, append, remove, move } = useFieldArray({ name });
  const { error } = getFieldState(name, formState);
  const listError = error?.root ?? error;
  const isFull = fields.length >= max;

  const confirmRemoving = async (index: number, part: string) => {
    const confirmed = await askToConfirm({
      title: t('parts.removeQuestion', { part }),
      confirmLabel: t('parts.confirmRemove'),
      destructive: true,
    });
    if (confirmed) remove(index);
  };

  return (
    <Section title={title}>
      {fields.map(({ id }, index) => {
        const part = t(`parts.${name}.numbered`, { number: index + 1 });
        return (
          <Card key={id} role="group" aria-label={part}>
            <View style={styles.header}>
              <Text variant="heading" style={styles.title}>
                {part}
              </Text>
              {fields.length > 1 && (
                <>
                  <IconButton
                    icon="arrow-upward"
                    label={t('parts.moveUp', { part })}
                    disabled={index === 0}
                    onPress={() => move(index, index - 1)}
                  />
                  <IconButton
                    icon="close"
                    label={t('parts.remove', { part })}
                    onPress={() => void confirmRemoving(index, part)}
                  />
                </>
              )}
            </View>
            {children(index)}
          </Card>
        );
      })}
      <FieldFrame
        error={listError?.message ? listError : undefined}
        hint={isFull ? t(`parts.${name}.limit`, { max }) : undefined}
      >
        <Button
          variant="outline"
          icon="add"
          label={t(`parts.${name}.add`)}
          disabled={isFull}
          onPress={() => append(blank)}
        />
      </FieldFrame>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flex: 1 },
});
