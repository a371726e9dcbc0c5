import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function readAsset({ uri }: ImagePickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
