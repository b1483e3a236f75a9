import { nativeOcr } from './native-ocr';

jest.mock('expo-mlkit-ocr', () => ({
  async recognizeText(uri: string) {
    if (!uri.startsWith('file://')) throw new Error(`Invalid file URI: ${uri}`);

    return { text: 'MFD BY HONDA\n1HGCM82633A004352', blocks: [] };
  },
}));

test('returns the text recognized in a file', async () => {
  expect(await nativeOcr.recognizeText('file:///cache/Camera/1.jpg')).toBe('MFD BY HONDA\n1HGCM82633A004352');
});

test('rejects when the library cannot read the image', async () => {
  await expect(nativeOcr.recognizeText('/cache/Camera/1.jpg')).rejects.toThrow('Invalid file URI');
});
