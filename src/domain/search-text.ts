/** Lowercases `text` and removes its accents, for comparison with a `searchText` column. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function buildSearchText(values: readonly (string | number | null)[]): string {
  return normalizeSearchText(values.filter((value) => value !== null && value !== '').join(' '));
}
