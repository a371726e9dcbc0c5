import { categoryName } from '@companion/core/statistics/categories';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '@/components/content/onDemand';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useIsDemo } from '@/lib/hooks/account/useDemo';
import { makeStyles } from '@/lib/hooks/useTheme';
import { now } from '@/lib/services/clock';
import { useLanguage } from '@/lib/stores/preferences';
import { CHART_DAYS, type DailySeries } from '@/lib/utils/dailySeries';

/** The latest day's counts. The chart follows the category that is chosen among them. */
export function StatisticsCard({
  series,
  limit,
}: {
  series: DailySeries;
  limit?: number;
}): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'statistics' });
  const styles = useStyles();
  const language = useLanguage();
  const isDemo = useIsDemo();
  const [chosen, setChosen] = useState<string>();

  const categories = series.categories.slice(0, limit);
  const charted = categories.find(({ category }) => category === chosen) ?? categories[0];
  if (!charted) return null;

  const total = charted.counts.reduce<number>((sum, count) => sum + (count ?? 0), 0);
  const summary = t('total', {
    category: categoryName(charted.category, language),
    total: total.toLocaleString(language),
  });
  const date = dottedDate(series.to);

  return (
    <Card>
      {isDemo && <Pill icon="info-outline" label={t('invented')} />}
      <Text variant="label">{t(series.to === kyivDate(now()) ? 'today' : 'latest', { date })}</Text>
      <View role="radiogroup" aria-label={t('category')} style={styles.tiles}>
        {categories.map(({ category, counts }) => {
          const selected = category === charted.category;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={selected}
              onPress={() => setChosen(category)}
              style={[styles.tile, selected && styles.selected]}
            >
              <Text variant="title">{counts.at(-1)?.toLocaleString(language) ?? '—'}</Text>
              <Text variant="caption" tone="muted">
                {categoryName(category, language)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.chart}>
        <Text variant="caption">{summary}</Text>
        <Columns
          label={t('chart', { summary })}
          values={charted.counts}
          isMarked={(day) => day === CHART_DAYS - 1}
        />
        <View style={styles.axis}>
          <Text variant="caption" tone="muted">
            {dottedDate(series.from)}
          </Text>
          <Text variant="caption" tone="muted">
            {date}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.page,
    backgroundColor: palette.page,
  },
  selected: { borderColor: palette.primary },
  chart: { gap: space.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
