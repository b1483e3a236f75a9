import { screen } from '@testing-library/react-native';

import { insertTestVisit } from '@tests/support/reminder-builders';
import { pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

test.each([
  ['Monday', '2027-01-04', 'Due this week'],
  ['Tuesday', '2027-01-05', 'Due this week'],
  ['Wednesday', '2027-01-06', 'Due this week'],
  ['Thursday', '2027-01-07', 'Due this week'],
  ['Friday', '2027-01-08', 'Due this week'],
  ['Saturday', '2027-01-09', 'Coming up'],
  ['Sunday', '2027-01-10', 'Coming up'],
])(
  'on %s, a customer 28 days into a 30-day interval is listed with a prefilled text',
  async (_day, date, section) => {
    const context = await createTestContext();
    context.platform.clock.now = Date.parse(`${date}T09:00`);
    await insertTestVisit(context.database, { daysAgo: 28, returnIntervalDays: 30 });
    await renderApp(context);

    await pressControls('Reminders', 'Text Dana Reyes');

    expect(screen.getByRole('heading', { name: section })).toBeOnTheScreen();
    expect(context.platform.messaging.texts).toEqual([
      {
        phone: '(512) 555-0110',
        body: 'Hi Dana! Your Ford F-150 is due for its next detail. What day works for you?',
      },
    ]);
  },
);
