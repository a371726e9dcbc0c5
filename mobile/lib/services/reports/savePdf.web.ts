// Safari may ask before it downloads, and reads the address only after the answer.
const ADDRESS_LIFETIME_MS = 60_000;

export async function savePdf(fileName: string, pdf: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([pdf], { type: 'application/pdf' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
}
