export interface SharedFile {
  name: string;
  type: 'application/pdf' | 'image/png' | 'text/csv';
  bytes: Uint8Array<ArrayBuffer>;
}
