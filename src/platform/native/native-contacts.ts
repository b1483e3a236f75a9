import {
  type Address,
  type PhoneNumber,
  presentContactPickerAsync,
  requestPermissionsAsync,
} from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { isMobileLabel } from '@/domain/phone';
import type { Contacts } from '@/platform/contacts';

function selectPhone(phoneNumbers: readonly PhoneNumber[]): string {
  const phoneNumber = phoneNumbers.find(({ label }) => isMobileLabel(label)) ?? phoneNumbers[0];

  return phoneNumber?.number ?? '';
}

function formatAddress({ street, city, region, postalCode }: Address): string {
  const regionLine = [region, postalCode].filter(Boolean).join(' ');

  return [street?.replaceAll('\n', ', '), city, regionLine].filter(Boolean).join(', ');
}

export const nativeContacts: Contacts = {
  async pickContact() {
    // The iOS picker returns the fields itself; Android reads them from the contact store.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'denied';

    const contact = await presentContactPickerAsync();
    if (!contact) return 'cancelled';

    const personName = contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' ');
    const address = contact.addresses?.[0];

    return {
      name: personName || (contact.company ?? ''),
      phone: selectPhone(contact.phoneNumbers ?? []),
      email: contact.emails?.[0]?.email ?? '',
      address: address ? formatAddress(address) : '',
    };
  },
};
