import { screen } from '@testing-library/react-native';

import { insertTestPin, signAndUnlock } from '@tests/support/hand-over-steps';
import {
  fillField,
  getCurrentRouteName,
  openRoute,
  pressControls,
  renderApp,
} from '@tests/support/render-app';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

describe('a report signed at check-in', () => {
  let jobId;

  beforeEach(async () => {
    const context = await createTestContext();
    jobId = (await insertTestDraft(context, { markCount: 1 })).jobId;
    await insertTestPin(context);
    await renderApp(context);

    await openRoute('CheckIn', { jobId });
    await pressControls('Hand to customer');
    await signAndUnlock();
  });

  test('opens a mark as a photo, with nothing to edit', async () => {
    await pressControls('Checked in', 'Mark 1, Scratch on the left front door');

    expect(getCurrentRouteName()).toBe('PhotoViewer');
    expect(screen.queryAllByLabelText(/^(Note|Move|Remove|Retake)$/)).toEqual([]);
  });

  test('cannot be reopened in the wizard', async () => {
    await openRoute('CheckIn', { jobId });

    expect(await screen.findByText(/locked and can’t be edited/)).toBeOnTheScreen();
  });

  test('shows a new addendum with today’s date', async () => {
    await pressControls('Checked in', 'Add addendum');
    await fillField('Note', 'Customer asked about a ceramic coat');
    await pressControls('Save addendum');

    expect(
      await screen.findByLabelText('Jan 7, 2027, 9:00 AM: Customer asked about a ceramic coat'),
    ).toHaveTextContent(/Jan 7, 2027/);
  });
});
