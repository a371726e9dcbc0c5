export interface PickedImage {
  bytes: ArrayBuffer;
  contentType: string;
}
