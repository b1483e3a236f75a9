import { UserFacingError } from '@/domain/errors';
import { formatPhone } from '@/domain/phone';
import type { Contacts, PickedContact } from '@/platform/contacts';
import { emailField } from '@/schemas/contact-fields';

/** Opens the phone's contact picker. Returns null when the user cancels. */
export async function pickContact(contacts: Contacts): Promise<PickedContact | null> {
  const contact = await contacts.pickContact();

  if (contact === 'cancelled') return null;
  if (contact === 'denied') {
    throw new UserFacingError(
      'pickContact returned denied',
      'Allow Contacts for Curbshine in your phone’s Settings, or type the details.',
    );
  }

  return { ...contact, phone: formatPhone(contact.phone), email: emailField.catch('').parse(contact.email) };
}
