import { insertTestJob } from '@tests/support/builders';
import { createTestContext } from '@tests/support/test-context';

import { listAgendaJobs } from './job-summary-repository';

const TODAY = { startAt: new Date(2027, 0, 7).getTime(), endAt: new Date(2027, 0, 8).getTime() };
const EVENT_COLUMNS = 'job_events (id, revision, job_id, status, occurred_at)';

async function insertOldJobInProgress() {
  const { database, platform } = await createTestContext();
  await insertTestJob(database, { status: 'inProgress', startAt: new Date(2026, 5, 1, 9).getTime() });

  return { database, platform, connection: await platform.sql.openConnection() };
}

test.each([
  ['a completion', `INSERT INTO ${EVENT_COLUMNS} SELECT 'a', '1', id, 'completed', 0 FROM jobs`, 0],
  [
    'a cancellation',
    `INSERT OR IGNORE INTO ${EVENT_COLUMNS} SELECT 'a', '1', id, 'cancelled', 0 FROM jobs`,
    0,
  ],
  [
    'a late en-route event',
    `INSERT OR ABORT INTO ${EVENT_COLUMNS} SELECT 'a', '1', id, 'enRoute', 0 FROM jobs`,
    1,
  ],
  [
    'an upsert',
    "INSERT INTO job_events SELECT * FROM job_events WHERE true ON CONFLICT (id) DO UPDATE SET revision = '2'",
    1,
  ],
  ['a replacement', 'INSERT OR REPLACE INTO job_events SELECT * FROM job_events', 1],
  ['a tombstone', 'UPDATE job_events SET deleted_at = 1', 0],
])(
  'tracks jobs in progress through %s written directly to job_events',
  async (_description, sqlText, expectedCount) => {
    const { database, connection } = await insertOldJobInProgress();

    await connection.executeScript(sqlText);

    expect(await listAgendaJobs(database, TODAY)).toHaveLength(expectedCount);
  },
);

test('scans no table but the index of jobs in progress', async () => {
  const { database, platform, connection } = await insertOldJobInProgress();
  const statements = [];
  platform.sql.onStatement = (sqlText) => statements.push(sqlText);
  await listAgendaJobs(database, TODAY);

  const planRows = await connection.executeQuery(`EXPLAIN QUERY PLAN ${statements[0]}`, []);

  expect(planRows.map((row) => row.at(-1)).filter((detail) => detail.startsWith('SCAN'))).toEqual([
    expect.stringContaining('SCAN jobs_in_progress'),
  ]);
});
