import { getBackupStatus } from '@/services/backup/backup-status';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createDevicePair, syncDevices } from '@tests/support/sync-helpers';

// `sync_files` has one row for each file of the directory, which every sync lists anyway.
// `balance` is the JSON parameter that holds one batch of recomputed invoice balances.
const HISTORY_SCAN =
  /^SCAN (?!sync_files|balance VIRTUAL TABLE|CONSTANT|\d+)|record_changes_table \(table_name=\?\)/;

test('sends, receives and finds uncopied work without scanning a table of records', async () => {
  const { phone, tablet } = await createDevicePair();
  for (const device of [phone, tablet]) await insertTestSignedReport(device, { markCount: 1 });
  await syncDevices(phone);
  const statements = new Set<string>();
  tablet.platform.sql.onStatement = (sqlText) => statements.add(sqlText);

  await syncDevices(tablet);
  await getBackupStatus(tablet.database);

  tablet.platform.sql.onStatement = null;
  const connection = await tablet.platform.sql.openConnection();
  const planSteps = [];
  for (const statement of statements) {
    const rows = await connection.executeQuery(`EXPLAIN QUERY PLAN ${statement}`, []);
    planSteps.push(...rows.map((row) => row.at(-1)));
  }
  expect(planSteps).toContainEqual(expect.stringContaining('record_changes_local'));
  expect(planSteps.filter((step) => HISTORY_SCAN.test(step))).toEqual([]);
});
