import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { NightText } from '@/components/verify/NightText';
import { fixedColors, radius, space } from '@/constants/theme';
import { useHandOver, type HandOverProgress as Progress } from '@/lib/stores/trust';

function lookOf({ step }: Progress) {
  if (step === 'receiving') return { icon: 'downloading', color: fixedColors.white } as const;
  // Neither green nor a tick: on this screen those are a verdict.
  if (step === 'done') return { icon: 'update', color: fixedColors.white } as const;
  return { icon: 'warning-amber', color: fixedColors.caution } as const;
}

/** How far this phone has got with a list that another shows it. */
export function HandOverProgress(): ReactElement | null {
  const { t } = useTranslation('handOver');
  const progress = useHandOver((state) => state.progress);
  if (!progress) return null;

  const { icon, color } = lookOf(progress);
  const count =
    progress.step === 'receiving' && progress.lacking !== null
      ? { done: progress.gained, total: progress.gained + progress.lacking }
      : null;
  return (
    <View testID="hand-over" style={[styles.box, { borderColor: color }]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={color} />
        <NightText role="status" variant="label" style={[styles.words, { color }]}>
          {t(`take.${progress.step}`)}
        </NightText>
        {count && <NightText variant="label">{t('take.count', count)}</NightText>}
      </View>
      {count && <ProgressBar onBlack label={t('take.receiving')} {...count} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: fixedColors.black,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
