import { pressControls } from '@tests/support/render-app';
import { pressVolumeButton, readDraft, startCheckInFromToday } from '@tests/support/wizard-actions';

test('eight volume presses store eight photos with angles 1 to 8 in order', async () => {
  const context = await startCheckInFromToday();
  const { files } = context.platform;
  await pressControls('Take photos');

  for (let count = 0; count < 8; count += 1) await pressVolumeButton(context);

  const storedPhotos = await Promise.all(
    (await readDraft(context)).photos.in.map(async ({ id, angle }) => [
      angle,
      JSON.parse(await files.readText(files.getDocumentUri(`photos/${id}.jpg`))).content,
    ]),
  );
  expect(storedPhotos).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((angle) => [angle, `photo ${angle}`]));
});
