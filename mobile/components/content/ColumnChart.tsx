import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  onPick?: (index: number) => void;
}

export function ColumnChart({ label, values, isMarked, onPick }: ColumnChartProps): ReactElement {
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
            {/* A bar is too thin for a thumb, so the whole chart takes the tap. */}
            {onPick && (
              <View
                style={styles.touchArea}
                onStartShouldSetResponder={() => true}
                onResponderRelease={({ nativeEvent }) => {
                  const index = Math.floor(nativeEvent.locationX / share);
                  if (index in values) onPick(index);
                }}
              />
            )}
          </View>
        );
      }}
    </MeasuredWidth>
  );
}

const styles = StyleSheet.create({ touchArea: { position: 'absolute', inset: 0, zIndex: 1 } });
