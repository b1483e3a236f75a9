import Papa from 'papaparse';

import { parseCustomerCsv } from './parse-customer-csv';

const DANA = {
  name: 'Dana Reyes',
  phone: '(512) 555-0110',
  email: 'dana@example.com',
  address: '418 Alder St, Austin, TX 78701',
};

const EXPORT_ROWS = {
  'Google Contacts': {
    'First Name': 'Dana',
    'Last Name': 'Reyes',
    'Phonetic First Name': 'Day-na',
    'Organization Name': 'Reyes Realty',
    'E-mail 1 - Label': '* Home',
    'E-mail 1 - Value': 'dana@example.com ::: office@example.com',
    'Phone 1 - Label': 'Work Fax',
    'Phone 1 - Value': '512-555-0199',
    'Phone 2 - Label': 'Home',
    'Phone 2 - Value': '512-555-0188',
    'Phone 3 - Label': 'Mobile',
    'Phone 3 - Value': '+1 512-555-0110 ::: 512-555-0177',
    'Address 1 - Formatted': '418 Alder St\nAustin, TX 78701\nUS',
    'Address 1 - Street': '418 Alder St ::: 9 Lake Rd',
    'Address 1 - City': 'Austin ::: Burnet',
    'Address 1 - Region': 'TX ::: TX',
    'Address 1 - Postal Code': '78701 ::: 78611',
  },
  'older Google Contacts': {
    Name: 'Dana Reyes',
    'Given Name': 'Dana',
    'Family Name': 'Reyes',
    'E-mail 1 - Value': 'dana@example.com',
    'Phone 1 - Type': 'Mobile',
    'Phone 1 - Value': '5125550110',
    'Address 1 - Formatted': '418 Alder St\nAustin, TX 78701',
  },
  Outlook: {
    'First Name': 'Dana',
    'Last Name': 'Reyes',
    'Business Street': '1 Office Park',
    'Home Street': '418 Alder St',
    'Home City': 'Austin',
    'Home State': 'TX',
    'Home Postal Code': '78701',
    "Assistant's Phone": '512-555-0166',
    'Business Fax': '512-555-0199',
    'Business Phone': '512-555-0188',
    'Mobile Phone': '512-555-0110',
    'E-mail Address': 'dana@example.com',
    'E-mail Display Name': 'Dana (dana@example.com)',
  },
  Square: {
    'First Name': 'Dana',
    'Last Name': 'Reyes',
    'Email Address': 'dana@example.com',
    'Phone Number': "'+15125550110",
    'Street Address 1': '418 Alder St',
    City: 'Austin',
    State: 'TX',
    'Postal Code': '="78701"',
    'Email Subscription Status': 'subscribed',
  },
  Jobber: {
    'Display Name': 'Dana Reyes',
    'Main Phone #s': '5125550110;5125550177',
    'E-mails': 'dana@example.com,office@example.com',
    'Billing Street 1': 'PO Box 9',
    'Fax Phone #s': '5125550199',
    'Service Street 1': '418 Alder St',
    'Service City': 'Austin',
    'Service State': 'TX',
    'Service Zip code': '78701',
  },
  'Housecall Pro': {
    'Display Name': 'Dana Reyes',
    'Home Number': '5125550188',
    'Mobile Number': '5125550110',
    Email: 'dana@example.com',
    'Address_1 Street Line 1': '418 Alder St',
    'Address_1 City': 'Austin',
    'Address_1 State': 'TX',
    'Address_1 Postal Code': '78701',
  },
  'QuickBooks Online': {
    '': '',
    Customer: 'Dana Reyes',
    'Phone Numbers': 'Phone: (512) 555-0188 Fax: (512) 555-0199 Mobile: (512) 555-0110',
    Email: 'dana@example.com',
    'Billing Address': '418 Alder St\nAustin, TX 78701',
  },
  'QuickBooks Desktop': {
    Customer: 'Dana Reyes',
    'Main Phone': '512-555-0110',
    Fax: '512-555-0199',
    'Main Email': 'dana@example.com',
    'Bill to 1': 'Dana Reyes',
    'Bill to 2': '418 Alder St',
    'Bill to 3': 'Austin, TX 78701',
  },
};

describe.each(Object.entries(EXPORT_ROWS))('%s', (_source, row) => {
  const csvText = Papa.unparse([row]);

  test('gives the name, mobile number, email and address', () => {
    expect(parseCustomerCsv(csvText).customers).toMatchObject([{ ...DANA, warnings: [] }]);
  });

  test('leaves out fax and assistant numbers', () => {
    expect(JSON.stringify(parseCustomerCsv(csvText))).not.toMatch(/0199|0166/);
  });
});
