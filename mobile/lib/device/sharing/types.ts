export interface SharedFile {
  name: string;
  type: 'application/pdf' | 'image/png';
  bytes: Uint8Array<ArrayBuffer>;
}
