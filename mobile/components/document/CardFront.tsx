import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors, space } from '@/constants/theme';
import type { Stop } from '@/lib/services/documents/passState';
import type { Held } from '@/lib/stores/documents';
import { useLanguage } from '@/lib/stores/preferences';
import { MAX_FRONT_FONT_SCALE, useCardLayout } from './cardLayout';
import { CardText } from './CardText';
import { Portrait } from './Portrait';
import { rankNameOf } from './rankName';

interface CardFrontProps {
  held: Held;
  stop: Stop | null;
  /** The time left and any warning. They stand first, where no bar can hide them. */
  lines: ReactNode;
  onFlip: () => void;
  children: ReactNode;
}

export function CardFront({ held, stop, lines, onFlip, children }: CardFrontProps): ReactElement {
  const { t } = useTranslation('document');
  const { compact } = useCardLayout();
  const language = useLanguage();
  const { fields, photo } = held;
  const scaling = { maxFontSizeMultiplier: MAX_FRONT_FONT_SCALE };
  const line = { ...scaling, variant: 'caption', muted: true } as const;

  return (
    <>
      <Touchable testID="flip-card" onPress={onFlip} style={styles.holder}>
        <View style={styles.lines}>{lines}</View>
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
              <CardText {...line}>{t('number', { number: fields.serviceNumber })}</CardText>
            )}
            {'validUntil' in fields && !stop && (
              <CardText {...line}>{t('until', { date: dottedDate(fields.validUntil) })}</CardText>
            )}
          </View>
          <View accessible role="img" aria-label={t('details')} style={styles.cornerHint}>
            <Icon name="flip" size={16} color={fixedColors.white} />
          </View>
        </View>
      </Touchable>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  holder: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  lines: { gap: space.xs },
  cornerHint: { position: 'absolute', right: 0, bottom: 0 },
  compactName: { fontSize: 15, lineHeight: 18 },
});
