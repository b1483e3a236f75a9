import { deleteRecord } from '@/db/records';
import { jobs } from '@/db/schema/job-tables';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestQuote } from '@tests/support/quote-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { getQuoteSummary, listOpenQuotes, listQuotes, setQuoteStatus } from './quote-repository';

const FIRST_PAGE = { offset: 0, limit: 30 };

/** Inserts one customer's quotes, oldest first. */
async function createContextWithQuotes() {
  const context = await createTestContext();
  const { id: customerId } = await insertTestCustomer(context.database);

  for (const status of ['sent', 'booked', 'draft', 'approved', 'declined']) {
    context.platform.clock.now += 1000;
    await insertTestQuote(context.database, { status, customerId });
  }

  return { ...context, customerId };
}

async function getQueryPlans({ sql }, runQueries) {
  const statements = [];
  sql.onStatement = (sqlText) => statements.push(sqlText);
  await runQueries();
  sql.onStatement = null;

  const connection = await sql.openConnection();
  const plans = await Promise.all(
    statements.map((sqlText) => connection.executeQuery(`EXPLAIN QUERY PLAN ${sqlText}`, [])),
  );
  return plans.map((rows) => rows.map((row) => row.at(-1)).join('\n'));
}

test('lists open quotes first, each group newest first', async () => {
  const { database } = await createContextWithQuotes();

  const quotes = await listQuotes(database, FIRST_PAGE);

  expect(quotes.map((quote) => quote.status)).toEqual(['approved', 'draft', 'sent', 'declined', 'booked']);
});

test('lists only the open quotes of one customer', async () => {
  const { database, customerId } = await createContextWithQuotes();
  await insertTestQuote(database);

  const quotes = await listOpenQuotes(database, customerId);

  expect(quotes.map((quote) => quote.status)).toEqual(['approved', 'draft', 'sent']);
});

test('reads a page in index order, in three statements', async () => {
  const { database, platform } = await createContextWithQuotes();

  const plans = await getQueryPlans(platform, () => listQuotes(database, FIRST_PAGE));

  expect(plans).toEqual([
    expect.stringContaining('USING INDEX quotes_open_first'),
    expect.stringContaining('USING INDEX quote_lines_quote'),
    expect.stringContaining('USING INDEX jobs_quote'),
  ]);
  expect(plans[0]).not.toContain('TEMP B-TREE');
});

test('finds a customer’s open quotes without a scan', async () => {
  const { database, platform, customerId } = await createContextWithQuotes();

  const plans = await getQueryPlans(platform, () => listOpenQuotes(database, customerId));

  expect(plans.join('\n')).not.toContain('SCAN');
});

test('a quote with a job reads as booked after a stale status change', async () => {
  const database = await createTestDatabase();
  const quote = await insertTestQuote(database, { status: 'booked' });

  await setQuoteStatus(database, quote.id, 'sent');

  expect(await getQuoteSummary(database, quote.id)).toMatchObject({ status: 'booked' });
});

test('a booked quote reads as approved once its job is deleted', async () => {
  const database = await createTestDatabase();
  const quote = await insertTestQuote(database, { status: 'booked' });

  await deleteRecord(database, jobs, quote.jobId);

  expect(await getQuoteSummary(database, quote.id)).toMatchObject({ status: 'approved', jobId: null });
});
