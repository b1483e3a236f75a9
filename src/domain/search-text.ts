const ACCENT_OR_PUNCTUATION_PATTERN = /[\u0300-\u036f\u200e-\u2015\u202a-\u202e()+,./'‘’-]/g;

/** Letters with a stroke, which Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o' };

// Sorts before a space, so that `Ann` precedes `Ann Lee` whatever value follows the name.
const VALUE_SEPARATOR = '\n';

/** Lowercases `text` and removes its accents and punctuation, for comparison with a `searchText` column. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_OR_PUNCTUATION_PATTERN, '')
    .replace(/[đłø]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function buildSearchText(values: readonly (string | number | null)[]): string {
  const distinctValues = new Set(values.filter((value) => value !== null && value !== ''));

  return normalizeSearchText([...distinctValues].join(VALUE_SEPARATOR));
}

/** Returns the normalized words of a typed query. A record matches when it contains all of them. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
