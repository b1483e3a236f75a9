import { screen } from '@testing-library/react-native';

import { signTestReport } from '@tests/support/evidence-builders';
import { openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';
import { takePhotos } from '@tests/support/wizard-actions';

test('at hand-back angle 3 the viewfinder shows the check-in angle 3 photo at 30% opacity', async () => {
  const context = await createTestContext();
  const draft = await insertTestDraft(context);
  await signTestReport(context, draft.id, 'checkIn');
  await renderApp(context);
  await openRoute('Job', { jobId: draft.jobId });

  await pressControls('Start hand-back');
  await takePhotos(2);

  const overlay = screen.getByLabelText('Left side at check-in');
  expect(screen.getByText('Hand-back · 3 of 8')).toBeOnTheScreen();
  expect(overlay).toHaveProp('source', [
    context.platform.files.getImageSource(`photos/${draft.photos.in[2].id}.jpg`),
  ]);
  expect(overlay).toHaveStyle({ opacity: 0.3 });
});
