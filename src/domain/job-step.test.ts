import { getNextJobStep } from './job-step';

test.each([
  ['scheduled', [], 19_500, 'startCheckIn'],
  ['enRoute', ['draft'], 19_500, 'resumeCheckIn'],
  ['inProgress', ['checkedIn'], 0, 'startHandBack'],
  ['inProgress', ['draft', 'checkedIn'], 19_500, 'startHandBack'],
  ['completed', ['completed'], 1, 'collectPayment'],
  ['completed', [], 19_500, 'collectPayment'],
  ['completed', ['checkedIn'], 0, 'bookAgain'],
  ['completed', [], -500, 'bookAgain'],
  ['cancelled', ['draft'], 19_500, 'bookAgain'],
])(
  'a %s job with reports %j and a balance of %i cents leads to %s',
  (status, states, balanceCents, expectedStep) => {
    const reports = states.map((state) => ({ state }));

    expect(getNextJobStep({ status, balanceCents, reports })).toBe(expectedStep);
  },
);
