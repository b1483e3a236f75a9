/** Returns the start of a new customer from a search that found nobody: a name if it has a letter, else a phone. */
export function getContactFromSearch(searchText = ''): { name: string; phone: string } {
  const text = searchText.trim();
  if (!/\p{L}/u.test(text)) return { name: '', phone: text };

  // The search keyboard does not capitalize.
  return { name: text.replace(/(^|\s)\S/g, (initial) => initial.toUpperCase()), phone: '' };
}
