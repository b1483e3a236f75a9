import { parseCustomerCsv } from './parse-customer-csv';

const HEADER = 'Name,Phone,Email,Last visit';
const ROWS = 'Dana Reyes,5125550110,dana@example.com,2026-12-17\nJosé Díaz,5125550117,,2026-11-03\n';
const CLEAN_CSV = `${HEADER}\n${ROWS}`;

function parseFirstCustomer(text: string) {
  return parseCustomerCsv(text).customers[0];
}

test.each([
  ['no change', CLEAN_CSV],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a byte-order mark before a quoted header', `\ufeff${CLEAN_CSV.replace('Name', '"Name"')}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['other case and spacing in the header', ` NAME , phone #,E-Mail,last_visit\n${ROWS}`],
  ['title rows', `Customers\nShine, LLC\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')],
  ['a total row', `${CLEAN_CSV}Total,10251100227,,`],
  ['month-first dates', CLEAN_CSV.replace(/2026-(\d+)-(\d+)/g, '$1/$2/26')],
  ['day-first dates', CLEAN_CSV.replace(/2026-(\d+)-(\d+)/g, '$2.$1.2026')],
  [
    'phones formatted as numbers',
    CLEAN_CSV.replace('5125550110', '"5,125,550,110"').replace('0117', '0117.0'),
  ],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
])('reads the same customers from a file with %s', (_description, text) => {
  expect(parseCustomerCsv(text).customers).toMatchObject([
    { name: 'Dana Reyes', phone: '(512) 555-0110', email: 'dana@example.com', lastVisitOn: '2026-12-17' },
    { name: 'José Díaz', phone: '(512) 555-0117', email: '', lastVisitOn: '2026-11-03' },
  ]);
});

describe('values', () => {
  test.each([
    ['First name,Last name,Company\n,,Reyes Realty', 'Reyes Realty'],
    ['Customer #,First name,Last name\n1042,Dana,Reyes', 'Dana Reyes'],
    ['Contact,First name,Last name\nBy text,Dana,Reyes', 'Dana Reyes'],
    ['Name,Surname\nDana,Reyes', 'Dana Reyes'],
    ['Name,Name\n,Dana Reyes', 'Dana Reyes'],
    ['Name\nTotal Auto Care', 'Total Auto Care'],
  ])('reads the name in %j', (text, expectedName) => {
    expect(parseFirstCustomer(text).name).toBe(expectedName);
  });

  test('restores the leading zero of a ZIP code', () => {
    expect(parseFirstCustomer('Name,State,Zip\nDana,NJ,7601').address).toBe('NJ 07601');
  });

  test('keeps a second phone number in the notes', () => {
    expect(parseFirstCustomer('Name,Phone\nDana,512-555-0110 / 512-555-0177').notes).toBe(
      'Other phone: (512) 555-0177',
    );
  });

  test.each(['Phone', 'Email', 'Last visit', 'Year', 'VIN'])(
    'moves an invalid %s to the notes with a warning',
    (header) => {
      expect(parseFirstCustomer(`Name,${header}\nDana,ask Sam`)).toMatchObject({
        notes: `${header}: ask Sam`,
        warnings: [`${header} “ask Sam” isn’t valid, so it goes in the notes.`],
      });
    },
  );

  test('warns when the notes are cut', () => {
    expect(parseFirstCustomer(`Name,Notes\nDana,${'x'.repeat(2001)}`).warnings).toEqual([
      'Only the first 2000 characters of the notes fit.',
    ]);
  });
});

test('lists the unknown columns that hold values', () => {
  expect(parseCustomerCsv('Name,Birthday,Spouse\nDana,May 4,').ignoredColumns).toEqual(['Birthday']);
});

describe('vehicles', () => {
  test('reads separate vehicle columns', () => {
    const text = 'Name,Year,Make,Model,Colour,License plate,Size\nDana,2023,Kia,EV9,White,8abc123,Large SUV';

    expect(parseFirstCustomer(text).vehicles).toEqual([
      { year: 2023, make: 'Kia', model: 'EV9', color: 'White', plate: '8ABC123', vin: '', size: 'largeSUV' },
    ]);
  });

  test('splits a single vehicle column', () => {
    expect(parseFirstCustomer('Name,Vehicle\nDana,2021 Land Rover Defender 110').vehicles).toMatchObject([
      { year: 2021, make: 'Land Rover', model: 'Defender 110' },
    ]);
  });

  test('fills the year and make from the VIN', () => {
    expect(parseFirstCustomer('Name,VIN\nDana,1hgcm82633a004352').vehicles).toMatchObject([
      { year: 2003, make: 'Honda' },
    ]);
  });

  test('takes the size from a common model', () => {
    expect(parseFirstCustomer('Name,Vehicle\nDana,Ford F-150').vehicles[0].size).toBe('truck');
  });

  test('warns when the size is unknown', () => {
    expect(parseFirstCustomer('Name,Vehicle\nDana,Ineos Grenadier').warnings).toEqual([
      'Ineos Grenadier has no known size and starts as a sedan.',
    ]);
  });

  test('creates no vehicle from empty vehicle columns', () => {
    expect(parseFirstCustomer('Name,Make,Model\nDana,,N/A').vehicles).toEqual([]);
  });
});

describe('several rows', () => {
  const text = [
    'Name,Phone,Address,Vehicle,Last visit',
    'Dana Reyes,5125550110,418 Alder St,Ford F-150,2026-10-01',
    'DANA REYES,(512) 555-0110,9 Lake Rd,Mazda MX-5,2026-12-17',
    'Dana Reyes,,,Ford F-150,2026-11-01',
  ].join('\n');

  test('merges into one customer with each vehicle once', () => {
    expect(parseCustomerCsv(text).customers).toMatchObject([
      { vehicles: [{ model: 'F-150' }, { model: 'MX-5' }] },
    ]);
  });

  test('takes the latest visit', () => {
    expect(parseFirstCustomer(text).lastVisitOn).toBe('2026-12-17');
  });

  test('keeps a second address in the notes', () => {
    expect(parseFirstCustomer(text).notes).toBe('Other address: 9 Lake Rd');
  });

  test('keeps apart two customers with one name and different numbers', () => {
    expect(parseCustomerCsv('Name,Phone\nSam,5125550110\nSam,5125550111').customers).toHaveLength(2);
  });
});

describe('an ambiguous date', () => {
  const text = 'Name,Last visit\nDana,01/02/2026';

  test('is reported with its row and both readings', () => {
    expect(parseCustomerCsv(text).ambiguousDate).toEqual({
      rowNumber: 2,
      text: '01/02/2026',
      monthFirst: '2026-01-02',
      dayFirst: '2026-02-01',
    });
  });

  test('is left out with a warning that names the cause', () => {
    expect(parseFirstCustomer(text)).toMatchObject({
      lastVisitOn: null,
      warnings: [expect.stringContaining('month first or day first')],
    });
  });

  test('follows a given order', () => {
    expect(parseCustomerCsv(text, 'dayFirst').customers[0].lastVisitOn).toBe('2026-02-01');
  });
});

test.each([
  ['no name', ',5125550110'],
  ['more columns than the header', 'Reyes, Dana,5125550110'],
  ['repeats the header', 'Name,Phone'],
  ['longer than 120', `${'x'.repeat(121)},`],
  ['total or a footer', 'TOTAL: 12,'],
  ['total or a footer', '"Thursday, Jan 07, 2027 10:40 AM GMT-6",'],
])('skips a row with the reason %j', (expectedReason, row) => {
  expect(parseCustomerCsv(`Customer list\nName,Phone\n\n${row}`)).toMatchObject({
    customers: [],
    skippedRows: [{ rowNumber: 4, reason: expect.stringContaining(expectedReason) }],
  });
});

test.each([
  ['no name column', ''],
  ['no name column', 'Phone,Email\n5125550110,dana@example.com'],
  ['more than 50,000 rows', `Name\n${'Dana\n'.repeat(50_001)}`],
  ['Row 3 has a stray quotation mark', 'Name,Phone\nDana,\n"Big Sam,\nLee,'],
  ['isn’t a UTF-8 CSV', 'N\0a\0m\0e\0'],
])('refuses a file with the message %j', (expectedMessage, text) => {
  expect(() => parseCustomerCsv(text)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining(expectedMessage) }),
  );
});
