import { buildProgressRows } from './progress-rows';

const NOW = new Date(2027, 0, 7, 15).getTime();
const JOB = {
  status: 'inProgress',
  quote: null,
  reports: [],
  invoiceId: null,
  paidCents: 0,
  balanceCents: 19_500,
};
const CHECKED_IN_REPORT = {
  id: 'first',
  state: 'checkedIn',
  checkInSignedAt: new Date(2027, 0, 7, 11, 9).getTime(),
  handBackSignedAt: null,
  checkInPhotoCount: 8,
  handBackPhotoCount: 0,
  markCount: 3,
};

function listRows(title, overrides) {
  return buildProgressRows({ ...JOB, ...overrides }, NOW).filter((row) => row.title === title);
}

test('summarizes a signed check-in', () => {
  expect(listRows('Checked in', { reports: [CHECKED_IN_REPORT] })).toMatchObject([
    { subtitle: '8 photos · 3 marks · signed 11:09 AM' },
  ]);
});

test('opens each of two signed reports', () => {
  const reports = [CHECKED_IN_REPORT, { ...CHECKED_IN_REPORT, id: 'second' }];

  expect(listRows('Checked in', { reports }).map((row) => row.target)).toEqual([
    { reportId: 'first' },
    { reportId: 'second' },
  ]);
});

test('resumes an unsigned check-in', () => {
  const draft = { ...CHECKED_IN_REPORT, state: 'draft', checkInSignedAt: null, checkInPhotoCount: 5 };

  expect(listRows('Check-in', { reports: [draft] })).toMatchObject([
    { subtitle: '5 of 8 photos · not signed', target: { step: 'resumeCheckIn' } },
  ]);
});

test.each([
  ['completed', { step: 'startHandBack' }],
  ['cancelled', null],
])('gives the unsigned hand-back of a %s job the target %j', (status, target) => {
  expect(listRows('Hand-back', { status, reports: [CHECKED_IN_REPORT] })).toMatchObject([{ target }]);
});

test.each([
  [0, '$195.00 due', false],
  [5000, '$145.00 due · $50.00 paid', false],
  [19_500, '$195.00 paid', true],
])('describes a $195 invoice with %i cents paid as "%s"', (paidCents, subtitle, isDone) => {
  const overrides = { invoiceId: 'invoice', paidCents, balanceCents: 19_500 - paidCents };

  expect(listRows('Payment', overrides)).toMatchObject([{ subtitle, isDone }]);
});
