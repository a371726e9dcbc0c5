import type { ImagePickerAsset } from 'expo-image-picker';

export async function readAsset({ file }: ImagePickerAsset): Promise<ArrayBuffer> {
  if (!file) throw new Error('The browser gave no file');
  return file.arrayBuffer();
}
