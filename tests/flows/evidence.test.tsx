import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_WAIVER_TEXT } from '@/constants/legal-text';
import { formatVerificationCode } from '@/domain/verification-code';
import { startHandOver } from '@/services/hand-over/hand-over-session';
import {
  getSignedFileUri,
  insertConflictingSnapshot,
  insertTestSignedReport,
} from '@tests/support/evidence-builders';
import { insertTestPin } from '@tests/support/hand-over-steps';
import { fillField, flushUpdates, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { insertTestDraft, insertTestHandBackPhotos } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function openReport(report) {
  await renderApp(context);
  await openRoute('Report', { reportId: report.id });
}

describe('the customer’s review', () => {
  async function openReview({ id, jobId }, phase) {
    await insertTestPin(context);
    await startHandOver(context.database, { kind: 'report', reportId: id, jobId, phase });
    await renderApp(context);
  }

  test('shows the marks, eight angles, checklist and waiver at check-in', async () => {
    await openReview(await insertTestDraft(context, { markCount: 2 }), 'checkIn');

    expect(await screen.findByText('Dana, we found 2 marks')).toBeOnTheScreen();
    expect(screen.getByText('Scratch on the left front door')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/· Before$/)).toHaveLength(8);
    expect(screen.getByLabelText('Odometer, 48,210 mi')).toBeOnTheScreen();
    expect(screen.getByText(DEFAULT_WAIVER_TEXT)).toBeOnTheScreen();
  });

  test('shows each angle before and after at hand-back', async () => {
    const report = await insertTestSignedReport(context, { state: 'checkedIn' });
    await insertTestHandBackPhotos(context, report.id);

    await openReview(report, 'handBack');

    expect(await screen.findAllByLabelText(/· (Before|After)$/)).toHaveLength(16);
  });

  test('zooms a close-up without a gesture', async () => {
    await openReview(await insertTestDraft(context, { markCount: 2 }), 'checkIn');

    await pressControls('Mark 2, Rock chip on the hood', 'Zoom in');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Zoom out')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  async function dragLeft() {
    await act(async () =>
      fireGestureHandler(getByGestureTestId('photo-pan'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: -10 },
        { state: State.END, translationX: -120 },
      ]),
    );
    await flushUpdates();
  }

  beforeEach(async () => {
    await openReport(await insertTestSignedReport(context));
    await pressControls('Front · Before');
  });

  test('swipes from a before photo to its after photo', async () => {
    await dragLeft();

    expect(screen.getByText('Front · After Jan 7, 2027, 9:00 AM')).toBeOnTheScreen();
  });

  test('stays on a zoomed photo that is dragged', async () => {
    await pressControls('Zoom in');

    await dragLeft();

    expect(screen.getByText('Photo 1 of 16')).toBeOnTheScreen();
  });
});

describe('Report View', () => {
  test('shows both codes as unchanged', async () => {
    const report = await insertTestSignedReport(context);

    await openReport(report);

    expect(await screen.findByText('Unchanged since it was signed')).toBeOnTheScreen();
    expect(screen.getByText(formatVerificationCode(report.checkIn.code))).toBeOnTheScreen();
    expect(screen.getByText(formatVerificationCode(report.handBack.code))).toBeOnTheScreen();
  });

  test('names an altered photo instead of offering it', async () => {
    const report = await insertTestSignedReport(context);
    await context.platform.files.writeBytes(
      getSignedFileUri(context, report.checkIn, 'Check-in photo (Front)'),
      Uint8Array.of(1),
    );

    await openReport(report);

    expect(await screen.findByText('Check-in photo (Front) was altered')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Front · Before')).toBeNull();
  });

  test('switches to the version that another device signed', async () => {
    const report = await insertTestSignedReport(context);
    const otherHandBack = await insertConflictingSnapshot(context, report.handBack, {
      signer: { role: 'detailer', name: 'Alex Moreno' },
      signedAt: report.handBack.signedAt + 60_000,
    });
    await openReport(report);

    await pressControls(formatVerificationCode(otherHandBack.code));

    expect(await screen.findByText('The customer was not present at hand-back.')).toBeOnTheScreen();
  });

  test('keeps the typed addendum when saving fails', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
    await openReport(await insertTestSignedReport(context));
    await pressControls('Add addendum');
    await fillField('Note', 'Customer called');
    context.platform.sql.onStatement = (sqlText) => {
      if (sqlText.startsWith('insert into "addenda"')) throw new Error('database or disk is full');
    };

    await pressControls('Save addendum');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Customer called');
    warningSpy.mockRestore();
  });
});

describe('sending after check-in alone', () => {
  const expectedFile = {
    fileName: 'Check-in report - Jan 7, 2027 - Dana Reyes.pdf',
    mimeType: 'application/pdf',
  };
  let report;

  beforeEach(async () => {
    report = await insertTestSignedReport(context, { state: 'checkedIn' });
    await openReport(report);
    await pressControls('Share PDF');
  });

  test('opens a text with the PDF and its code', async () => {
    await pressControls('Send by text');

    expect(context.platform.messaging.texts).toMatchObject([
      {
        phone: '(512) 555-0110',
        body: expect.stringContaining(formatVerificationCode(report.checkIn.code)),
        attachment: expectedFile,
      },
    ]);
  });

  test('opens an email with the PDF', async () => {
    await pressControls('Send by email');

    expect(context.platform.messaging.mails).toMatchObject([
      {
        email: 'dana@example.com',
        subject: 'Check-in report for your 2021 Ford F-150',
        attachment: expectedFile,
      },
    ]);
  });

  test('opens the share sheet with the PDF', async () => {
    await pressControls('Share or save');

    expect(context.platform.sharing.sharedFiles).toMatchObject([expectedFile]);
  });
});

describe('finding a report', () => {
  async function searchForCode(text) {
    await renderApp(context);
    await openRoute('FindReport');
    await fillField('Code', text);
    await pressControls('Find report');
  }

  test('opens the completed report from the code on a check-in PDF', async () => {
    const { checkIn, handBack } = await insertTestSignedReport(context);

    await searchForCode(` ${formatVerificationCode(checkIn.code).toLowerCase()} `);

    expect(await screen.findByText(formatVerificationCode(handBack.code))).toBeOnTheScreen();
  });

  test.each([
    ['k7q2m xd4ta', 'K7Q2M-XD4TA matches no report on this device'],
    ['k7q2m', 'A code has 10 characters: letters and the digits 2 to 7'],
  ])('explains why %s opens nothing', async (text, expectedMessage) => {
    await searchForCode(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
