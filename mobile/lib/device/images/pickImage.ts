import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { readAsset } from './readAsset';
import type { PickedImage } from './types';

/** Opens the system's picker, which needs no permission. Null if it is closed without a choice. */
export async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.8,
    // An iPhone would otherwise hand over HEIC, which the server does not read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  return { bytes: await readAsset(asset), contentType: asset.mimeType ?? 'image/jpeg' };
}
