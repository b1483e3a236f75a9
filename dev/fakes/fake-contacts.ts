import type { Contacts, PickedContact } from '@/platform/contacts';

export class FakeContacts implements Contacts {
  isPermissionGranted = true;
  nextContact: PickedContact | 'cancelled' = {
    name: 'Morgan Ellis',
    phone: '(512) 555-0166',
    email: 'morgan@example.com',
    address: '77 Pecan Way, Austin, TX',
  };

  async pickContact(): Promise<PickedContact | 'cancelled' | 'denied'> {
    return this.isPermissionGranted ? this.nextContact : 'denied';
  }
}
