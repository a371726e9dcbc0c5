import { plusDays } from '@companion/core/reports/calendar';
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
import { latestDayOf, type DailySeries } from '@/lib/utils/dailySeries';

/** Each category's latest figure. The chart follows the category that is chosen among them. */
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
  const [pickedDay, setPickedDay] = useState<number>();

  const categories = series.categories.slice(0, limit);
  const charted = categories.find(({ category }) => category === chosen) ?? categories[0];
  if (!charted) return null;

  const total = charted.counts.reduce<number>((sum, count) => sum + (count ?? 0), 0);
  const summary = t('total', {
    category: categoryName(charted.category, language),
    total: total.toLocaleString(language),
  });
  const date = dottedDate(series.to);
  const dateOf = (day: number) => dottedDate(plusDays(series.from, day));
  const markedDay = pickedDay ?? latestDayOf(charted.counts);
  const markedCount = charted.counts[markedDay]?.toLocaleString(language) ?? t('noFigure');

  return (
    <Card>
      {isDemo && <Pill icon="info-outline" label={t('invented')} />}
      <Text variant="label">{t(series.to === kyivDate(now()) ? 'today' : 'latest', { date })}</Text>
      <View role="radiogroup" aria-label={t('category')} style={styles.tiles}>
        {categories.map(({ category, counts }) => {
          const selected = category === charted.category;
          const day = latestDayOf(counts);
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={selected}
              onPress={() => setChosen(category)}
              style={[styles.tile, selected && styles.selected]}
            >
              <Text variant="title">{counts[day]?.toLocaleString(language)}</Text>
              <Text variant="caption" tone="muted">
                {categoryName(category, language)}
              </Text>
              {dateOf(day) !== date && (
                <Text variant="label">{t('asOf', { date: dateOf(day) })}</Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <View style={styles.chart}>
        <Text variant="caption">{summary}</Text>
        <Columns
          label={t('chart', { summary })}
          values={charted.counts}
          isMarked={(day) => day === markedDay}
          onPick={setPickedDay}
        />
        <View style={styles.axis}>
          <Text variant="caption" tone="muted">
            {dottedDate(series.from)}
          </Text>
          <Text variant="caption" tone="muted">
            {date}
          </Text>
        </View>
        {pickedDay !== undefined && (
          <Text
            role="status"
            variant="label"
            centered
          >{`${dateOf(markedDay)}: ${markedCount}`}</Text>
        )}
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
