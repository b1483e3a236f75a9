export interface Ocr {
  /** Reads the printed text in an image, on the device. */
  recognizeText(imageUri: string): Promise<string>;
}
