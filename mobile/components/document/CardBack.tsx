import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { fixedColors, space } from '@/constants/theme';
import type { PassState } from '@/lib/services/documents/passState';
import type { Held } from '@/lib/stores/documents';
import { useLanguage } from '@/lib/stores/preferences';
import { formatDateTime } from '@/lib/utils/dates';
import { CardText } from './CardText';
import { Portrait } from './Portrait';
import { rankNameOf } from './rankName';

interface CardBackProps {
  held: Held;
  state: PassState['state'];
  onFlip: () => void;
}

function detailsOf(fields: Held['fields']) {
  const { serviceNumber } = fields;
  if ('validUntil' in fields) {
    return [
      ['serviceNumber', serviceNumber],
      ['idNumber', fields.number],
      ['validUntil', dottedDate(fields.validUntil)],
    ] as const;
  }
  return [
    ['serviceNumber', serviceNumber],
    ['birthDate', dottedDate(fields.birthDate)],
    ['issuedAt', dottedDate(kyivDate(new Date(fields.issuedAt)))],
    ['unit', `${fields.unitName} (${fields.unitCode})`],
    ['position', fields.position],
    ['issuer', fields.issuer],
  ] as const;
}

const WIDE_FIELDS = ['lastConfirmed', 'unit', 'position', 'issuer'];

export function CardBack({ held: { fields, photo }, state, onFlip }: CardBackProps): ReactElement {
  const { t } = useTranslation('document');
  const language = useLanguage();
  const largeText = useWindowDimensions().fontScale > 1.15;
  // After 72 hours with no word from the server, the phone cannot know that it is still valid.
  const status =
    state === 'needsSync'
      ? (['lastConfirmed', formatDateTime(fields.syncedAt)] as const)
      : (['status', t(`statuses.${state === 'active' ? 'valid' : state}`)] as const);
  const details = [status, ...detailsOf(fields)];

  return (
    <>
      {/* A tap anywhere turns the card; the button below does it for a reader or a keyboard. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onFlip} style={styles.face}>
        <View style={styles.holder}>
          <Portrait photo={photo} width={132} />
          <CardText variant="title" centered style={styles.name}>
            {fields.fullName}
          </CardText>
          <CardText variant="caption" centered>
            {rankNameOf(fields, language)}
          </CardText>
        </View>
        <View style={styles.details}>
          {details.map(
            ([field, value]) =>
              value && (
                <View
                  key={field}
                  style={largeText || WIDE_FIELDS.includes(field) ? styles.wide : styles.half}
                >
                  <CardText variant="overline" muted>
                    {t(`fields.${field}`)}
                  </CardText>
                  <CardText variant="strong">{value}</CardText>
                </View>
              ),
          )}
        </View>
      </Pressable>
      <Button variant="outlineOnBlack" icon="flip" label={t('turnBack')} onPress={onFlip} />
    </>
  );
}

const styles = StyleSheet.create({
  face: { gap: space.lg },
  holder: { alignItems: 'center', gap: 2 },
  name: { alignSelf: 'stretch', marginTop: space.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: fixedColors.borderOnBlack,
  },
  half: { flexGrow: 1, flexBasis: 130 },
  wide: { width: '100%' },
});
