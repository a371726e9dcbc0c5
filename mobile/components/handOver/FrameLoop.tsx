import { frameOf } from '@companion/core/trust/frame';
import type { HeldList } from '@companion/core/trust/heldList';
import { FRAME_MS, recordsToShow } from '@companion/core/trust/showing';
import { create, type QRCodeMaskPattern } from 'qrcode';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, radius } from '@/constants/theme';
import { useCheckpointDisplay } from '@/lib/hooks/documents/useCheckpointDisplay';
import { QUIET_MODULES } from '@/lib/services/documents/passCode';

const MASKS = 8;

interface Drawing {
  path: string;
  viewBox: string;
}

/** Not `QrSquare`: its search for the best modes and mask is too slow for five frames a second. */
function draw(text: string): Drawing {
  // Any mask suits random ids, and a frame that scans badly under one comes again under another.
  const maskPattern = Math.floor(Math.random() * MASKS) as QRCodeMaskPattern;
  const { size, data } = create([{ data: text, mode: 'alphanumeric' }], {
    errorCorrectionLevel: 'L',
    maskPattern,
  }).modules;
  let path = '';
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const start = x;
      while (x < size && data[y * size + x]) x++;
      if (x > start) path += `M${start} ${y + 0.5}H${x}`;
    }
  }
  const side = size + 2 * QUIET_MODULES;
  return { path, viewBox: `${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}` };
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
      if (record) setDrawing(draw(frameOf(record)));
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
        <Svg width={size} height={size} viewBox={drawing.viewBox}>
          <Path d={drawing.path} stroke={fixedColors.black} strokeWidth={1} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.control, backgroundColor: fixedColors.white },
});
