import { listMakesForCode } from './vehicle-makes';

export const VIN_LENGTH = 17;

const VIN_PATTERN = /^[A-HJ-NPR-Z\d]{17}$/;

const CHECK_DIGIT_INDEX = 8;
const CHECK_DIGITS = '0123456789X';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** The index of the entry that holds a character is that character's value. */
const CHARACTERS_BY_VALUE = ['0', '1AJ', '2BKS', '3CLT', '4DMU', '5ENV', '6FW', '7GPX', '8HY', '9RZ'];

const YEAR_CYCLE_INDEX = 6;
const YEAR_CODE_INDEX = 9;
/** One code for each model year from `FIRST_MODEL_YEAR`. The sequence repeats every 30 years. */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_MODEL_YEAR = 1980;
const DEFAULT_LATEST_MODEL_YEAR = 2030;

export interface DecodedVin {
  modelYear: number | null;
  /** Empty for an unknown manufacturer; several where makes share a manufacturer code. */
  makes: string[];
}

/** Uppercases a typed VIN and removes its spaces and hyphens. */
export function normalizeVin(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

/** Returns whether `vin` has 17 digits and capital letters other than I, O and Q. */
export function isWellFormedVin(vin: string): boolean {
  return VIN_PATTERN.test(vin);
}

export function hasValidCheckDigit(vin: string): boolean {
  if (!isWellFormedVin(vin)) return false;

  let weightedSum = 0;
  for (const [index, weight] of POSITION_WEIGHTS.entries()) {
    weightedSum +=
      weight * CHARACTERS_BY_VALUE.findIndex((characters) => characters.includes(vin.charAt(index)));
  }

  return vin[CHECK_DIGIT_INDEX] === CHECK_DIGITS[weightedSum % CHECK_DIGITS.length];
}

function decodeModelYear(vin: string, latestModelYear: number): number | null {
  const yearOffset = YEAR_CODES.indexOf(vin.charAt(YEAR_CODE_INDEX));
  // A VIN with a mismatched check digit is mistyped, or from a market that encodes the year differently.
  if (yearOffset === -1 || !hasValidCheckDigit(vin)) return null;

  const firstCycleYear = FIRST_MODEL_YEAR + yearOffset;
  const secondCycleYear = firstCycleYear + YEAR_CODES.length;
  // From 2010, position 7 holds a letter. Some earlier vehicles have one too, hence the upper bound.
  const isSecondCycle = /[A-Z]/.test(vin.charAt(YEAR_CYCLE_INDEX)) && secondCycleYear <= latestModelYear;

  return isSecondCycle ? secondCycleYear : firstCycleYear;
}

/** Decodes the VIN of a vehicle built for North America. */
export function decodeVin(vin: string, latestModelYear: number = DEFAULT_LATEST_MODEL_YEAR): DecodedVin {
  const normalizedVin = normalizeVin(vin);
  if (!isWellFormedVin(normalizedVin)) return { modelYear: null, makes: [] };

  return {
    modelYear: decodeModelYear(normalizedVin, latestModelYear),
    makes: listMakesForCode(normalizedVin.slice(0, 3)),
  };
}

/** Removes punctuation and a `VIN` label or a barcode's leading `I`, and corrects letters that no VIN contains. */
function toCandidate(text: string): string {
  return text
    .replace(/[^A-Z\d]/g, '')
    .replace(/^(VIN|I)(?=.{17}$)/, '')
    .replaceAll('I', '1')
    .replace(/[OQ]/g, '0');
}

/** Excludes long words and plain numbers: a VIN has a letter and ends in the digits of a serial number. */
function isPlausibleVin(candidate: string): boolean {
  return isWellFormedVin(candidate) && /[A-Z].*\d{3}$/.test(candidate);
}

function hasKnownMake(vin: string): boolean {
  return decodeVin(vin).makes.length > 0;
}

function listVinLengthSubstrings(text: string): string[] {
  const substringCount = Math.max(0, text.length - VIN_LENGTH + 1);

  return Array.from({ length: substringCount }, (_, index) => text.slice(index, index + VIN_LENGTH));
}

/** Finds the VIN in a barcode's payload, OCR output or typed text, preferring one whose check digit matches. */
export function extractVin(text: string): string | null {
  const upperCaseText = text.toUpperCase();
  const lines = upperCaseText.split('\n').map(toCandidate);
  const wordCandidates = [...upperCaseText.split(/[^A-Z\d]+/), upperCaseText]
    .map(toCandidate)
    .filter(isPlausibleVin);
  const delimitedCandidates = [...wordCandidates, ...lines.filter(isPlausibleVin)];
  const validCandidates = delimitedCandidates.filter(hasValidCheckDigit);

  // One in 11 arbitrary substrings has a matching check digit, so these also need a known make.
  const embeddedVin = lines
    .flatMap(listVinLengthSubstrings)
    .find(
      (candidate) => isPlausibleVin(candidate) && hasValidCheckDigit(candidate) && hasKnownMake(candidate),
    );

  return (
    validCandidates.find(hasKnownMake) ??
    validCandidates[0] ??
    embeddedVin ??
    delimitedCandidates.find(hasKnownMake) ??
    wordCandidates[0] ??
    null
  );
}
