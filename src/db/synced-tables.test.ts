import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { RECORD_SCHEMAS } from '@/schemas/archive-records';
import { createTestDatabase } from '@tests/support/test-context';

import { SYNCED_TABLE_NAMES } from './synced-tables';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});

async function queryNames(query) {
  return (await database.orm.values(query)).flat().sort();
}

test('lists every table that has a revision column', async () => {
  const tableNames = await queryNames(sql`
    select tables.name from sqlite_master tables, pragma_table_info(tables.name) columns
    where tables.type = 'table' and columns.name = 'revision'`);

  expect([...SYNCED_TABLE_NAMES].sort()).toEqual(tableNames);
});

describe.each(SYNCED_TABLE_NAMES)('%s', (tableName) => {
  const fields = Object.entries(RECORD_SCHEMAS[tableName].shape);

  test('has a record schema field for every column', async () => {
    const columnNames = await queryNames(sql`select name from pragma_table_info(${tableName})`);

    expect(fields.map(([name]) => toSnakeCase(name)).sort()).toEqual(columnNames);
  });

  test('has a record schema that accepts null wherever the column does', async () => {
    const columnNames = await queryNames(
      sql`select name from pragma_table_info(${tableName}) where not "notnull" and name <> 'deleted_at'`,
    );
    const nullableFields = fields.filter(
      ([name, schema]) => name !== 'deletedAt' && schema.safeParse(null).success,
    );

    expect(nullableFields.map(([name]) => toSnakeCase(name)).sort()).toEqual(columnNames);
  });

  test('comes after every table that it references', async () => {
    const parentNames = await queryNames(sql`select "table" from pragma_foreign_key_list(${tableName})`);
    const earlierNames = SYNCED_TABLE_NAMES.slice(0, SYNCED_TABLE_NAMES.indexOf(tableName));

    expect(earlierNames).toEqual(expect.arrayContaining(parentNames));
  });

  test('logs each insert, and logs or refuses each update', async () => {
    const triggerNames = await queryNames(
      sql`select name from sqlite_master where type = 'trigger' and tbl_name = ${tableName}`,
    );

    expect(triggerNames).toContain(`${tableName}_log_insert`);
    expect(triggerNames).toContainEqual(expect.stringMatching(/_(log|refuse)_update$/));
  });
});
