import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { Contacts } from '@/platform/contacts';

export const nativeContacts: Contacts = {
  async pickContact() {
    // The iOS picker returns the fields itself; Android reads them from the contact store.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'denied';

    const contact = await presentContactPickerAsync();
    if (!contact) return 'cancelled';

    const address = contact.addresses?.[0];
    return {
      name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
      phone: contact.phoneNumbers?.[0]?.number ?? '',
      email: contact.emails?.[0]?.email ?? '',
      address: [address?.street, address?.city, address?.region, address?.postalCode]
        .filter(Boolean)
        .join(', '),
    };
  },
};
