/** Splits `phone` into its number and extension, each without punctuation. A missing part is empty. */
export function splitDialString(phone: string): { number: string; extension: string } {
  const [numberText = '', extensionText = ''] = phone.split(/ext|x|#/i);

  return { number: numberText.replace(/[^\d+]/g, ''), extension: extensionText.replace(/\D/g, '') };
}

/** The extension follows a pause, so that its digits are not dialed as part of the number. */
export function buildTelUrl(phone: string): string {
  const { number, extension } = splitDialString(phone);

  return extension === '' ? `tel:${number}` : `tel:${number},${extension}`;
}
