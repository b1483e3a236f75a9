import { getSearchTerms } from '@/domain/search-text';

import type { ImportedContact } from './read-contact';

function toKey(text: string): string {
  return getSearchTerms(text).join(' ');
}

/** Returns a key for the name alone, followed by one for the name with each contact detail. */
function buildKeys({ name, phone, email, address }: ImportedContact): [string, ...string[]] {
  const nameKey = toKey(name);
  const details = [phone, email.toLowerCase(), toKey(address)].filter(Boolean);

  return [nameKey, ...details.map((detail) => `${nameKey}\n${detail}`)];
}

/**
 * Finds a person in constant time. A contact matches an entry with the same name and the same phone, email
 * or address; a contact that has none of these matches by name alone.
 */
export class ContactIndex<Entry> {
  private readonly entriesByKey = new Map<string, Entry>();

  addEntry(contact: ImportedContact, entry: Entry): void {
    for (const key of buildKeys(contact)) {
      if (!this.entriesByKey.has(key)) this.entriesByKey.set(key, entry);
    }
  }

  findEntry(contact: ImportedContact): Entry | undefined {
    const [nameKey, ...detailKeys] = buildKeys(contact);
    const keys = detailKeys.length > 0 ? detailKeys : [nameKey];

    return keys.map((key) => this.entriesByKey.get(key)).find((entry) => entry !== undefined);
  }
}
