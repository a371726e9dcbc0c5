import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { noteCamera, takeScanned } from '@/lib/services/checkpoint/checkpoint';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

// Outside the component: in a browser, expo-camera keeps the first handler that it is given.
function onScanned({ data, raw }: BarcodeScanningResult): void {
  // On Android, `data` is the text tidied for display.
  takeScanned(raw ?? data);
}

interface ScannerProps {
  torch: boolean;
  onBroken: () => void;
}

export function Scanner({ torch, onBroken }: ScannerProps): ReactElement {
  useEffect(() => () => noteCamera(false), []);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onCameraReady={() => noteCamera(true)}
      onBarcodeScanned={onScanned}
      onMountError={onBroken}
    />
  );
}
