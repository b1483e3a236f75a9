import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { nativeContacts } from './native-contacts';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  presentContactPickerAsync.mockResolvedValue({ name: 'Dana Reyes' });
});

test('asks for no permission on iOS', async () => {
  await nativeContacts.pickContact();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a refused permission on Android', async () => {
  Platform.OS = 'android';
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeContacts.pickContact()).toBe('denied');
});

test('returns the contact on Android once permission is granted', async () => {
  Platform.OS = 'android';
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await nativeContacts.pickContact()).toEqual({
    name: 'Dana Reyes',
    phone: '',
    email: '',
    address: '',
  });
});

test('reports a cancelled picker', async () => {
  presentContactPickerAsync.mockResolvedValue(null);

  expect(await nativeContacts.pickContact()).toBe('cancelled');
});

test.each([
  ['name parts', { firstName: 'Dana', lastName: 'Reyes' }, { name: 'Dana Reyes' }],
  ['a company without a person', { company: 'Reyes Realty' }, { name: 'Reyes Realty' }],
  ['an email', { emails: [{ label: 'home', email: 'dana@example.com' }] }, { email: 'dana@example.com' }],
  [
    'a mobile number after a home number',
    {
      phoneNumbers: [
        { label: 'home', number: '5125550188' },
        { label: 'mobile', number: '5125550110' },
      ],
    },
    { phone: '5125550110' },
  ],
  [
    'a street on two lines',
    { addresses: [{ street: '418 Alder St\nApt 2', city: 'Austin', region: 'TX', postalCode: '78701' }] },
    { address: '418 Alder St, Apt 2, Austin, TX 78701' },
  ],
])('reads %s', async (_description, contact, expectedFields) => {
  presentContactPickerAsync.mockResolvedValue(contact);

  expect(await nativeContacts.pickContact()).toMatchObject(expectedFields);
});
