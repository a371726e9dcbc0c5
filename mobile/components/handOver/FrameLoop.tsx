import { frameOf } from '@companion/core/trust/frame';
import type { HeldList } from '@companion/core/trust/heldList';
import { FRAME_MS, recordsToShow } from '@companion/core/trust/showing';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, radius } from '@/constants/theme';
import { useCheckpointDisplay } from '@/lib/hooks/documents/useCheckpointDisplay';
import { QUIET_MODULES } from '@/lib/services/documents/passCode';
import { drawFrame, type Drawing } from './drawFrame';

function viewBoxOf({ modules }: Drawing): string {
  const side = modules + 2 * QUIET_MODULES;
  return `${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}`;
}

interface FrameLoopProps {
  list: HeldList;
  size: number;
  label: string;
}

export function FrameLoop({ list, size, label }: FrameLoopProps): ReactElement {
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  useCheckpointDisplay(true);

  useEffect(() => {
    const records = recordsToShow(list, Math.random);
    function showNext() {
      const record = records.next().value;
      if (record) setDrawing(drawFrame(frameOf(record)));
    }
    showNext();
    const timer = setInterval(showNext, FRAME_MS);
    return () => clearInterval(timer);
  }, [list]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="list-frame"
      style={[styles.paper, { width: size, height: size }]}
    >
      {drawing && (
        <Svg width={size} height={size} viewBox={viewBoxOf(drawing)}>
          <Path d={drawing.path} stroke={fixedColors.black} strokeWidth={1} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.control, backgroundColor: fixedColors.white },
});
