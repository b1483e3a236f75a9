import fc from 'fast-check';

import { archiveOwner } from '@/db/repositories/job-owner-repository';
import { searchCustomers } from '@/db/repositories/customer-search-repository';
import { insertTestCustomer } from '@tests/support/builders';
import { createTestContext } from '@tests/support/test-context';

import { importCustomers } from './import-customers';
import { previewImport } from './preview-import';

const CSV_TEXT =
  'Name,Phone,Vehicle,Last visit\nDana Reyes,5125550110,2021 Ford F-150,2026-12-17\nSam Ortiz,,,';
const LONG_CSV_TEXT = ['Name', ...Array.from({ length: 400 }, (_, index) => `Customer ${index}`)].join('\n');
const CALLBACKS = { onProgress: () => undefined, chooseDateOrder: async () => null };

async function previewFile(context, content: string | Uint8Array, callbacks = {}) {
  context.platform.pickers.nextFile = { name: 'customers.csv', bytes: Buffer.from(content) };

  return previewImport(context, await context.platform.pickers.pickFile(), { ...CALLBACKS, ...callbacks });
}

async function importFile(context, text: string, onProgress = undefined) {
  const { newCustomers } = await previewFile(context, text);

  return importCustomers(context, { customers: newCustomers, returnIntervalDays: 60 }, onProgress);
}

function listCustomers({ database }) {
  return searchCustomers(database, { query: '', scope: 'active' }, { offset: 0, limit: 30 });
}

test('stores customers with their vehicles and last visit', async () => {
  const context = await createTestContext();

  await importFile(context, CSV_TEXT);

  expect(await listCustomers(context)).toMatchObject([
    {
      name: 'Dana Reyes',
      importedLastVisitOn: '2026-12-17',
      returnIntervalDays: 60,
      vehicles: [{ model: 'F-150' }],
    },
    { name: 'Sam Ortiz', importedLastVisitOn: null, returnIntervalDays: null, vehicles: [] },
  ]);
});

test('adds nothing on a second import of any file', async () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('Dana Reyes', 'dana reyes', 'Sam', ''),
    fc.constantFrom('5125550110', '512 555 0111', 'ask', ''),
    fc.constantFrom('a@example.com', 'A@example.com', 'b@example.com', ''),
    fc.constantFrom('1 Elm St', '2 Oak St.', '.', ''),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      const context = await createTestContext();
      const text = ['Name,Phone,Email,Address', ...rows.map((cells) => cells.join(','))].join('\n');
      await importFile(context, text);

      expect(await importFile(context, text)).toBe(0);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('adds nothing when a later statement fails', async () => {
  const context = await createTestContext();
  context.platform.sql.onStatement = (sqlText) => {
    if (sqlText.startsWith('insert into "vehicles"')) throw new Error('database or disk is full');
  };

  await expect(importFile(context, CSV_TEXT)).rejects.toThrow();

  expect(await listCustomers(context)).toEqual([]);
});

describe('duplicates', () => {
  test.each([
    ['phone', 'Name,Phone\nD. Reyes,+1 512.555.0110'],
    ['email', 'Name,Email\nD. Reyes,DANA@example.com'],
    ['name and address', 'Name,Address\ndana reyes,418 Alder Street Austin'],
    ['name alone', 'Name\nDana Reyes'],
  ])('matches an existing customer by %s', async (_description, text) => {
    const context = await createTestContext();
    await insertTestCustomer(context.database);

    expect(await previewFile(context, text)).toMatchObject({
      newCustomers: [],
      duplicates: [{ existingCustomer: { name: 'Dana Reyes' } }],
    });
  });

  test('matches an archived customer', async () => {
    const context = await createTestContext();
    const customer = await insertTestCustomer(context.database);
    await archiveOwner(context.database, { customerId: customer.id });

    expect((await previewFile(context, CSV_TEXT)).duplicates).toHaveLength(1);
  });

  test('skips a customer who was added after the preview', async () => {
    const context = await createTestContext();
    const { newCustomers } = await previewFile(context, CSV_TEXT);
    await insertTestCustomer(context.database);

    expect(await importCustomers(context, { customers: newCustomers, returnIntervalDays: null })).toBe(1);
  });
});

describe('the picked file', () => {
  test.each([
    ['Windows-1252', Buffer.from('Name\nJosé Díaz', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffName\nDana', 'utf16le')],
  ])('is refused in %s', async (_encoding, bytes) => {
    await expect(previewFile(await createTestContext(), bytes)).rejects.toMatchObject({
      userMessage: expect.stringContaining('save it as “CSV UTF-8”'),
    });
  });

  test('is refused without being copied when it is over 20 MB', async () => {
    const copyToCache = () => Promise.reject(new Error('copyToCache was called'));
    const pickedFile = { name: 'video.mov', byteSize: 21_000_000, copyToCache };

    await expect(previewImport(await createTestContext(), pickedFile, CALLBACKS)).rejects.toThrow(
      'byteSize must be at most',
    );
  });

  test('is refused when it is over 20 MB and its provider reports no size', async () => {
    const context = await createTestContext();
    const copyToCache = () =>
      context.platform.files.writeCacheFile('mov', new Uint8Array(21_000_000).fill(0xff));

    await expect(
      previewImport(context, { name: 'video.mov', byteSize: null, copyToCache }, CALLBACKS),
    ).rejects.toThrow('byteSize must be at most');
  });

  test('leaves no copy in the cache', async () => {
    const context = await createTestContext();
    const { files } = context.platform;

    await previewFile(context, CSV_TEXT);

    expect(files.listFileUris(files.getCacheUri('library'))).toEqual([]);
  });
});

describe('a long import', () => {
  test('lets timers run while it reads rows', async () => {
    const context = await createTestContext();
    let currentPercent = 0;
    const percentAtTimer = new Promise((resolve) => setTimeout(() => resolve(currentPercent), 0));

    await previewFile(context, LONG_CSV_TEXT, {
      onProgress(percent) {
        currentPercent = percent;
        context.platform.clock.now += 10;
      },
    });

    expect(await percentAtTimer).toBeLessThan(10);
  });

  test('reports its progress while it saves', async () => {
    const onProgress = jest.fn();

    await importFile(await createTestContext(), LONG_CSV_TEXT, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0, 25, 50, 75, 100]);
  });
});
