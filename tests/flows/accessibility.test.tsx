import { render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { archiveOwner } from '@/db/repositories/job-owner-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { getInvoiceId } from '@/domain/invoice';
import { navigationRef } from '@/navigation/navigation-ref';
import { getDemoId } from '@dev/demo/demo-ids';
import { insertDemoCustomers } from '@dev/demo/insert-demo-customers';
import { insertDemoJobs } from '@dev/demo/insert-demo-jobs';
import { insertDemoQuotes } from '@dev/demo/insert-demo-quotes';
import { insertTestJob } from '@tests/support/builders';
import { listInaccessibleControls } from '@tests/support/control-audit';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { drawSignature, insertTestPin } from '@tests/support/hand-over-steps';
import { getCurrentRouteName, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { insertTestDraft, insertTestHandBackPhotos } from '@tests/support/report-builders';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';
import { tapDiagram } from '@tests/support/wizard-actions';

const customerId = getDemoId('customer', 'dana');
const vehicleId = getDemoId('vehicle', 'dana');
const jobId = getDemoId('job', 'dana-today');
const checkedInJobId = getDemoId('job', 'shah-today');
const completedJobId = getDemoId('job', 'dana-past');
const invoiceId = getInvoiceId(completedJobId);
const quoteId = getDemoId('quote', 'sent');
const ownerParams = { owner: { customerId }, ownerName: 'Dana Reyes' };
const requestParams = { requestId: 'request' };

/** Week has its own tests, because its grid has exceptions. */
const TAB_ROUTES = ['Today', 'Customers', 'Reminders', 'Money'];

/** These take the ID of the completed report. */
const REPORT_ROUTES = ['Report', 'AddAddendum'];

/** Each case opens `route` and then presses the controls named in `presses`. */
const REGULAR_CASES = [
  { route: 'About' },
  { route: 'AddOnEditor' },
  { route: 'AddOns' },
  { route: 'ArchivedCustomers', params: { searchText: '' } },
  { route: 'Backup', presses: ['Protect with a password'] },
  { route: 'BookQuote', params: { quoteId: getDemoId('quote', 'approved') } },
  { route: 'Branding' },
  { route: 'BusinessProfile' },
  { route: 'Customer', params: { customerId } },
  { route: 'CustomerEditor' },
  { route: 'CustomerImport' },
  { route: 'DepositEditor', params: { invoiceId } },
  { route: 'FindReport' },
  { route: 'Gallery', params: ownerParams },
  { route: 'Invoice', params: { invoiceId } },
  { route: 'Invoicing' },
  { route: 'Job', params: { jobId } },
  { route: 'Job', params: { jobId: completedJobId } },
  { route: 'Job', params: { jobId }, presses: ['More actions'] },
  { route: 'JobEditor', params: { jobId } },
  { route: 'JobHistory', params: ownerParams },
  { route: 'JobLines', params: { jobId } },
  { route: 'NewJob', params: { customerId, vehicleId } },
  { route: 'PackageEditor' },
  { route: 'Packages' },
  { route: 'PaymentCode', params: { invoiceId, kind: 'venmo' } },
  { route: 'PaymentEditor', params: { invoiceId, kind: 'payment' } },
  { route: 'PaymentLinks' },
  { route: 'Paywall' },
  { route: 'PinSettings' },
  { route: 'QuickAddCustomer', params: requestParams },
  { route: 'Quote', params: { quoteId } },
  { route: 'Quote', params: { vehicleId }, presses: ['Full detail', 'Add discount', 'Add surcharge'] },
  { route: 'RescheduleJob', params: { jobId } },
  { route: 'RestoreBackup' },
  { route: 'Settings' },
  { route: 'Sync' },
  { route: 'TextAll' },
  { route: 'TextAll', presses: [/^Start with/] },
  { route: 'Vehicle', params: { vehicleId } },
  { route: 'VehicleEditor', params: { customerId, vehicleId } },
  { route: 'VehiclePicker', params: requestParams },
  { route: 'VinScanner', params: requestParams },
  { route: 'Waiver' },
];

// The draft opens on its last step, and the hand-back on its eight photos.
const CHECK_IN = { route: 'CheckIn', params: { jobId } };
const HAND_BACK = { route: 'HandBack', params: { jobId: checkedInJobId } };
const QUOTE = { route: 'Quote', params: { quoteId } };

/** Each case opens `start`, and `presses` lead from there to `route`. */
const LARGE_CASES = [
  { step: 'checklist', start: CHECK_IN, presses: ['Checklist'], route: 'CheckIn' },
  { step: 'check-in photos', start: CHECK_IN, presses: ['Photos'], route: 'CheckIn' },
  { step: 'check-in camera', start: CHECK_IN, presses: ['Photos', 'Front', /^Retake/], route: 'CheckIn' },
  { step: 'diagram', start: CHECK_IN, presses: ['Damage'], route: 'CheckIn' },
  { step: 'mark editor', start: CHECK_IN, presses: ['Damage', /^Scratch/], route: 'CheckIn' },
  { step: 'mark move', start: CHECK_IN, presses: ['Damage', /^Scratch/, 'Move'], route: 'CheckIn' },
  { step: 'mark removal', start: CHECK_IN, presses: ['Damage', /^Scratch/, 'Remove'], route: 'CheckIn' },
  { step: 'close-up camera', start: CHECK_IN, presses: ['Damage', /^Scratch/, 'Retake'], route: 'CheckIn' },
  { step: 'check-in summary', start: CHECK_IN, presses: [], route: 'CheckIn' },
  { step: 'absent signature', start: CHECK_IN, presses: ['Customer isn’t here'], route: 'AbsentSignature' },
  { step: 'close-up', start: CHECK_IN, presses: ['Damage', /^Scratch/, /^View/], route: 'PhotoViewer' },
  { step: 'hand-back photos', start: HAND_BACK, presses: [], route: 'HandBack' },
  { step: 'hand-back camera', start: HAND_BACK, presses: ['Front', /^Retake/], route: 'HandBack' },
  { step: 'PIN editor', start: { route: 'PinSettings' }, presses: ['Change PIN'], route: 'PinEditor' },
  { step: 'check-in review', start: CHECK_IN, presses: ['Hand to customer'], route: 'HandOverReview' },
  { step: 'hand-back review', start: HAND_BACK, presses: ['Hand to customer'], route: 'HandOverReview' },
  { step: 'quote review', start: QUOTE, presses: ['Sign here'], route: 'HandOverReview' },
  {
    step: 'review photo',
    start: CHECK_IN,
    presses: ['Hand to customer', /^Left side/],
    route: 'HandOverPhotos',
  },
  { step: 'signature', start: QUOTE, presses: ['Sign here', /^Looks right/], route: 'HandOverSignature' },
  { step: 'unlock', start: QUOTE, presses: ['Sign here', 'Unlock'], route: 'HandOverUnlock' },
];

/** Launches the demo business with a report in each state, and returns the completed report. */
async function renderAppWithData() {
  const context = await createTestContext();
  const { database } = context;

  await grantPaidTier(context);
  await insertTestPin(context);
  await updateSettings(database, { venmoLink: '@curbshine-demo', cashAppLink: '$curbshinedemo' });
  await insertDemoCustomers(database);
  await insertDemoQuotes(database);
  await insertDemoJobs(database);
  await archiveOwner(database, { customerId: getDemoId('customer', 'kim') });

  await insertTestDraft(context, { jobId, markCount: 1 });
  const checkedInReport = await insertTestSignedReport(context, {
    jobId: checkedInJobId,
    state: 'checkedIn',
  });
  await insertTestHandBackPhotos(context, checkedInReport.id);
  const completedReport = await insertTestSignedReport(context, {
    jobId: completedJobId,
    state: 'completed',
  });

  await renderApp(context);
  return completedReport;
}

async function listRegisteredRoutes() {
  await renderAppWithData();
  const rootState = navigationRef.getRootState();
  const stackRoutes = rootState.routeNames.filter((name) => name !== 'Tabs');
  const tabRoutes = rootState.routes[0].state.routeNames;

  await openRoute(QUOTE.route, QUOTE.params);
  await pressControls('Sign here');
  const handOverRoutes = navigationRef.getRootState().routeNames;

  return [...stackRoutes, ...tabRoutes, ...handOverRoutes];
}

test('has a case for every registered route', async () => {
  const caseRoutes = [...REGULAR_CASES, ...LARGE_CASES].map(({ route }) => route);

  const registeredRoutes = await listRegisteredRoutes();

  expect(new Set(['Week', ...TAB_ROUTES, ...REPORT_ROUTES, ...caseRoutes])).toEqual(
    new Set(registeredRoutes),
  );
});

test.each([
  ['no role', { role: undefined }],
  ['no name', { accessibilityLabel: undefined }],
  ['a width of 47 pt', { style: { width: 47, height: 48 } }],
  ['a height of 47 pt', { style: { width: 48, height: 47 } }],
])('the audit reports a control with %s', (_fault, props) => {
  render(<Pressable role="button" accessibilityLabel="Save" style={{ width: 48, height: 48 }} {...props} />);

  expect(listInaccessibleControls(48)).toHaveLength(1);
});

describe('every control has a role, a name and a 48 pt target', () => {
  test.each(TAB_ROUTES)('on %s', async (route) => {
    await renderAppWithData();

    await openRoute('Tabs', { screen: route });

    expect(listInaccessibleControls(48)).toEqual([]);
  });

  test.each(TAB_ROUTES)('on %s of an empty install', async (route) => {
    await renderApp();

    await openRoute('Tabs', { screen: route });

    expect(listInaccessibleControls(48)).toEqual([]);
  });

  test.each(['Invoices', 'Quotes'])('on the %s list', async (listLabel) => {
    await renderAppWithData();

    await pressControls('Money', listLabel);

    expect(listInaccessibleControls(48)).toEqual([]);
  });

  test.each(REPORT_ROUTES)('on %s', async (route) => {
    const report = await renderAppWithData();

    await openRoute(route, { reportId: report.id });

    expect(listInaccessibleControls(48)).toEqual([]);
  });

  test.each(REGULAR_CASES)('on $route (case $#)', async ({ route, params, presses = [] }) => {
    await renderAppWithData();

    await openRoute(route, params);
    await pressControls(...presses);

    expect(getCurrentRouteName()).toBe(route);
    expect(listInaccessibleControls(48)).toEqual([]);
  });

  test('on Paywall in the free tier', async () => {
    await renderApp();

    await openRoute('Paywall');

    expect(listInaccessibleControls(48)).toEqual([]);
  });
});

describe('the exceptions on Week', () => {
  // Seven headers share the screen's width, which leaves each 46 pt on a 360 pt phone.
  const DAY_HEADER = { name: expect.stringMatching(/^\w+day, .+ jobs?$/), hasRole: true, minHeight: 48 };

  test('in the day list, only the width of the day headers is exempt', async () => {
    await renderAppWithData();

    await pressControls('Week', /^Thursday, January 7, \d+ jobs$/);

    expect(listInaccessibleControls(48)).toMatchObject(Array(7).fill(DAY_HEADER));
  });

  // A block's size shows its duration and overlaps. The day list has each job and address at full size.
  test('in the grid, the size of a job block and of its address is exempt too', async () => {
    const context = await createTestContext();
    await insertTestJob(context.database, { address: '418 Alder Street' });
    await renderApp(context);

    await pressControls('Week');

    expect(listInaccessibleControls(48)).toMatchObject([
      ...Array(7).fill(DAY_HEADER),
      { name: expect.stringMatching(/^Dana Reyes, Thursday/), hasRole: true },
      { name: expect.stringContaining('418 Alder Street'), hasRole: true },
    ]);
  });
});

describe('every control of check-in, hand-over and hand-back has a role, a name and a 72 pt target', () => {
  test.each(LARGE_CASES)('in the $step step', async ({ start, presses, route }) => {
    await renderAppWithData();
    await openRoute(start.route, start.params);

    await pressControls(...presses);

    expect(getCurrentRouteName()).toBe(route);
    expect(listInaccessibleControls(72)).toEqual([]);
  });

  test('in the damage type step', async () => {
    await renderAppWithData();
    await openRoute(CHECK_IN.route, CHECK_IN.params);
    await pressControls('Damage');

    await tapDiagram([0.54, 0.14]);

    expect(screen.getByLabelText('Type of damage')).toBeOnTheScreen();
    expect(listInaccessibleControls(72)).toEqual([]);
  });

  test('after the customer has signed', async () => {
    await renderAppWithData();
    await openRoute(CHECK_IN.route, CHECK_IN.params);
    await pressControls('Hand to customer', 'Looks right — sign');
    await drawSignature();

    await pressControls('Done');

    expect(getCurrentRouteName()).toBe('HandOverUnlock');
    expect(listInaccessibleControls(72)).toEqual([]);
  });
});
