import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { usePalette } from '@/lib/hooks/useTheme';
import { MeasuredWidth } from './MeasuredWidth';

const HEIGHT = 96;
const WIDEST_BAR = 40;

interface ColumnChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  /** Each takes an equal share of the width. Null leaves a gap. */
  values: (number | null)[];
  isMarked: (index: number) => boolean;
}

export function ColumnChart({ label, values, isMarked }: ColumnChartProps): ReactElement {
  const palette = usePalette();
  const highest = Math.max(1, ...values.map(Number));
  const bars = values.map((value, index) => ({
    // A zero keeps a sliver, which tells it from a gap.
    value: value === null ? 0 : Math.max(value, highest / 50),
    frontColor: isMarked(index) ? palette.primary : palette.chart,
  }));

  return (
    <MeasuredWidth
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT + 12, overflow: 'hidden' }}
    >
      {(width) => {
        const share = width / values.length;
        const barWidth = Math.min(WIDEST_BAR, share * 0.7);
        return (
          <View aria-hidden style={{ paddingLeft: (share - barWidth) / 2 }}>
            <BarChart
              data={bars}
              maxValue={highest}
              height={HEIGHT}
              width={width}
              barWidth={barWidth}
              spacing={share - barWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={2}
              barBorderTopRightRadius={2}
              xAxisThickness={0}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              hideYAxisText
              hideRules
              disablePress
              disableScroll
            />
          </View>
        );
      }}
    </MeasuredWidth>
  );
}
