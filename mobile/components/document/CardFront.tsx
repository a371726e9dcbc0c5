import type { DocumentKind } from '@companion/core/pass/types';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors, space } from '@/constants/theme';
import type { Stop } from '@/lib/services/documents/standing';
import type { Held } from '@/lib/stores/documents';
import { useLanguage } from '@/lib/stores/preferences';
import { MAX_FRONT_FONT_SCALE, useCardLayout } from './cardLayout';
import { CardText } from './CardText';
import { Portrait } from './Portrait';
import { rankNameOf } from './rankName';

interface CardFrontProps {
  kind: DocumentKind;
  held: Held;
  stop: Stop | null;
  /** Repeated here, since its banner is under the card and may be out of sight. */
  warning: string | null;
  onFlip: () => void;
  children: ReactNode;
}

export function CardFront({
  kind,
  held,
  stop,
  warning,
  onFlip,
  children,
}: CardFrontProps): ReactElement {
  const { t } = useTranslation('document');
  const { compact } = useCardLayout();
  const language = useLanguage();
  const { fields, photo } = held;
  const hasHeading = !compact && !warning;
  const scaling = { maxFontSizeMultiplier: MAX_FRONT_FONT_SCALE };
  const line = { ...scaling, variant: 'caption', muted: true } as const;

  return (
    <>
      <Touchable testID="flip-card" onPress={onFlip} style={styles.holder}>
        {warning && (
          <View style={styles.hint}>
            <Icon name="warning-amber" size={16} color={fixedColors.white} />
            <CardText {...scaling} variant="label" style={styles.words}>
              {warning}
            </CardText>
          </View>
        )}
        {hasHeading && (
          <View style={styles.row}>
            <CardText {...scaling} variant="overline" muted style={styles.words}>
              {'issuer' in fields ? fields.issuer : t(`${kind}.title`)}
            </CardText>
            <View style={styles.hint}>
              <CardText {...scaling} variant="label">
                {t('details')}
              </CardText>
              <Icon name="flip" size={16} color={fixedColors.white} />
            </View>
          </View>
        )}
        <View style={styles.row}>
          <Portrait photo={photo} width={compact ? 66 : 90} />
          <View style={styles.words}>
            <CardText {...scaling} variant="title" style={compact && styles.compactName}>
              {fields.fullName}
            </CardText>
            <CardText {...line} muted={false}>
              {rankNameOf(fields, language)}
            </CardText>
            {!compact && (
              <CardText {...line}>
                {t('number', { number: fields.serviceNumber })}
                {'unitCode' in fields && ` · ${t('unitCode', { code: fields.unitCode })}`}
              </CardText>
            )}
            {'validUntil' in fields && !stop && (
              <CardText {...line}>{t('until', { date: dottedDate(fields.validUntil) })}</CardText>
            )}
          </View>
          {!hasHeading && (
            <View accessible role="img" aria-label={t('details')} style={styles.cornerHint}>
              <Icon name="flip" size={16} color={fixedColors.white} />
            </View>
          )}
        </View>
      </Touchable>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  holder: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cornerHint: { position: 'absolute', right: 0, bottom: 0 },
  compactName: { fontSize: 15, lineHeight: 18 },
});
