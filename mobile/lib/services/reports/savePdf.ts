import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. The file is not encrypted, so it lasts only as long as the sheet. */
export async function savePdf(fileName: string, pdf: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  try {
    file.write(new Uint8Array(pdf));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  } finally {
    file.delete();
  }
}
