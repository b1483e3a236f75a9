import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { nativePrinting } from './native-printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const PAGE_HTML = '<head></head><body></body>';

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
});

afterEach(() => jest.useRealTimers());

test('passes the margins as an option on iOS', async () => {
  Platform.OS = 'ios';

  await nativePrinting.printToPdf(PAGE_HTML);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: PAGE_HTML,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('passes the margins as CSS on Android', async () => {
  Platform.OS = 'android';

  await nativePrinting.printToPdf(PAGE_HTML);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<head><style>@page { margin: 36pt; }</style></head><body></body>',
    textZoom: 100,
  });
});

test('starts a second print only after the first has finished', async () => {
  printToFileAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, { uri: 'file:///1.pdf' })),
  );

  const prints = Promise.all([nativePrinting.printToPdf(PAGE_HTML), nativePrinting.printToPdf(PAGE_HTML)]);
  await jest.advanceTimersByTimeAsync(999);
  const startedCount = printToFileAsync.mock.calls.length;
  await Promise.all([prints, jest.advanceTimersByTimeAsync(1001)]);

  expect(startedCount).toBe(1);
});

test('prints again after a call that hangs has timed out', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));

  const prints = Promise.allSettled([
    nativePrinting.printToPdf(PAGE_HTML),
    nativePrinting.printToPdf(PAGE_HTML),
  ]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await prints).toMatchObject([{ status: 'rejected' }, { value: 'file:///cache/Print/1.pdf' }]);
});
