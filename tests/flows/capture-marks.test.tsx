import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { saveWizardStep } from '@/services/capture/save-wizard-step';
import { fillField, openRoute, pressControls, renderApp, restartApp } from '@tests/support/render-app';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';
import { dragOnDiagram, pressVolumeButton, readDraft, tapDiagram } from '@tests/support/wizard-actions';

const LEFT_FRONT_DOOR = [0.17, 0.38];
const HOOD = [0.54, 0.14];

async function openDiagram(markCount = 0) {
  const context = await createTestContext();
  const { id, jobId } = await insertTestDraft(context, { markCount });
  await saveWizardStep(context.database, id, 'diagram');
  const jobContext = await renderApp({ ...context, jobId });
  await openRoute('CheckIn', { jobId });

  return jobContext;
}

async function openNewScratch() {
  const context = await openDiagram();
  await tapDiagram(LEFT_FRONT_DOOR);
  await pressControls('Scratch');

  return context;
}

async function readFirstMark(context) {
  return (await readDraft(context)).marks[0];
}

function listUndersizedControls() {
  return screen
    .getAllByRole(/^(button|radio|checkbox|switch)$/)
    .filter((control) => !(StyleSheet.flatten(control.props.style).minHeight >= 72))
    .map((control) => control.props.accessibilityLabel);
}

describe('marks', () => {
  test('resumes with a mark and its note after a restart while the note was being typed', async () => {
    const context = await openNewScratch();
    await fillField('Note', 'Below the handle');

    await restartApp(context);
    await openRoute('CheckIn', { jobId: context.jobId });

    expect(screen.getByLabelText('Scratch on the left front door')).toHaveTextContent(/Below the handle/);
  });

  test('adds no mark when the choice of type is cancelled', async () => {
    const context = await openDiagram();
    await tapDiagram(HOOD);

    await pressControls('Cancel');

    expect((await readDraft(context)).marks).toEqual([]);
  });

  test('changes the type of a mark that is tapped on the diagram', async () => {
    await openDiagram(1);

    await tapDiagram(LEFT_FRONT_DOOR);
    await pressControls('Dent', 'Done');

    expect(screen.getByLabelText('Dent on the left front door')).toHaveTextContent(/Note for mark 1/);
  });

  test('flags a mark as inside the vehicle', async () => {
    await openNewScratch();

    await pressControls('Inside the vehicle', 'Done');

    expect(screen.getByText('Scratch inside the vehicle, near the left front door')).toBeOnTheScreen();
  });

  test('moves a mark by dragging', async () => {
    await openDiagram(1);

    await dragOnDiagram(LEFT_FRONT_DOOR, HOOD);

    expect(screen.getByText('Scratch on the hood')).toBeOnTheScreen();
  });

  test('moves a mark by a tap after Move', async () => {
    await openNewScratch();
    await pressControls('Move');

    await tapDiagram(HOOD);

    expect(screen.getByText('Scratch on the hood')).toBeOnTheScreen();
  });

  test('renumbers the next mark after a removal', async () => {
    await openDiagram(2);

    await pressControls('Scratch on the left front door', 'Remove', 'Remove mark', 'Rock chip on the hood');

    expect(screen.getByRole('heading', { name: 'Mark 1' })).toBeOnTheScreen();
  });

  test('attaches a close-up taken with a volume button', async () => {
    const context = await openNewScratch();
    await pressControls('Close-up');

    await pressVolumeButton(context);

    expect(screen.getByLabelText('View close-up')).toBeOnTheScreen();
  });

  test('zooms the close-up camera', async () => {
    await openNewScratch();

    await pressControls('Close-up', 'Zoom');

    expect(screen.getByTestId('camera-view')).toHaveAccessibilityValue({ now: 1 });
  });

  test('has only 72 pt targets on every step', async () => {
    await openDiagram(1);

    for (const label of [
      'Scratch on the left front door',
      'Retake',
      'Close',
      'Done',
      'Next',
      'Photos',
      'Front',
      'Retake 1 photo',
      'Back',
      'Back',
    ]) {
      await pressControls(label);
      expect(listUndersizedControls()).toEqual([]);
    }
  });
});

describe('dictation', () => {
  test('appends speech to the typed note', async () => {
    const context = await openNewScratch();
    await fillField('Note', 'Deep.');

    await pressControls('Dictate', 'Stop dictating');

    expect((await readFirstMark(context)).note).toBe('Deep. About three inches, below the handle');
  });

  test('keeps the last word when the editor closes while listening', async () => {
    const context = await openNewScratch();

    await pressControls('Dictate', 'Done');

    expect((await readFirstMark(context)).note).toBe('About three inches, below the handle');
  });

  test('turns the microphone off when the close-up camera opens', async () => {
    const { platform } = await openNewScratch();

    await pressControls('Dictate', 'Close-up');

    expect(platform.speech.isListening).toBe(false);
  });

  test('keeps the partial transcript of an interrupted dictation', async () => {
    const context = await openNewScratch();
    context.platform.speech.failure = 'retryable';

    await pressControls('Dictate');

    expect((await readFirstMark(context)).note).toBe('About three inches, below the');
  });

  test.each([
    [{ isPermissionGranted: false }, 'Microphone access is off, so type the note instead.'],
    [
      { availability: 'unavailable' },
      'Offline dictation isn’t available on this device, so type the note instead.',
    ],
  ])('asks for a typed note with %o', async (speechState, expected) => {
    const { platform } = await openNewScratch();
    Object.assign(platform.speech, speechState);

    await pressControls('Dictate');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('listens after the offered model download', async () => {
    const { platform } = await openNewScratch();
    platform.speech.availability = 'needsModel';

    await pressControls('Dictate', 'Download', 'Dictate');

    expect(platform.speech.isListening).toBe(true);
  });
});
