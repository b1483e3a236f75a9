import { formatVerificationCode, parseVerificationCode } from './verification-code';

test('formats a code as two groups of five', () => {
  expect(formatVerificationCode('K7Q2MXD4TA')).toBe('K7Q2M-XD4TA');
});

test.each([
  ['as printed', 'BOI2M-XD4TA'],
  ['in lower case', 'boi2m-xd4ta'],
  ['without the hyphen', 'BOI2MXD4TA'],
  ['with spaces', '  BOI2M - XD4 TA\n'],
  ['with an en dash', 'BOI2M\u2013XD4TA'],
  ['with the period that follows it in a text', 'BOI2M-XD4TA.'],
  ['with invisible marks from a PDF viewer', '\u200eBOI2M\u00adXD4TA\u00a0'],
  ['in full-width characters', 'ＢＯＩ２Ｍ－ＸＤ４ＴＡ'],
  ['with 8, 0 and 1 for B, O and I', '8012M-XD4TA'],
])('parses a code typed %s', (_description, text) => {
  expect(parseVerificationCode(text)).toBe('BOI2MXD4TA');
});

test.each(['', 'BOI2M', 'BOI2M-XD4TAA', 'BOI9M-XD4TA', '%%%%%%%%%%'])('rejects %j', (text) => {
  expect(parseVerificationCode(text)).toBeNull();
});
