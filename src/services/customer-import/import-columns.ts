/** The headers that each field is read from, best first, as `toHeaderKey` normalizes them. */
const FIELD_HEADERS = {
  fullName: [/^(display|customer|client)(full)?name$/, /^(name|customer|client)s?$/, /^(full|contact)name$/],
  firstName: [/^(customer|client|contact)?(first|given|f)name$/, /^first$/],
  lastName: [/^(customer|client|contact)?(last|family|sur|l)name$/, /^last$/],
  contactName: [/^(contact|owner|ownername)$/],
  company: [/^(company|business|organization1?)(name)?$/],
  phone: [
    /^(mobile|cell|textmessageenabled)(phone)?(number|no)?s?$/,
    /^phone(mobile|cell)$/,
    /^(main|primary|customer|client|contact)?(phone|telephone|tel)(number|no)?s?\d?(value)?$/,
    /^(home|work|business|other|alt|contact|companymain|car)(phone|number|phonenumber)s?\d?$/,
  ],
  email: [/^(main|primary|customer|client|contact)?emails?\d?(address|value)?$/, /^additionalemails$/],
  notes: [/^(customer|client|address1)?(notes?|memo|comments?)$/],
  lastVisit: [
    /^(dateof)?last(visit|visited|service|serviced|detail|detailed|job|appointment|wash|seen)(date|on|at)?$/,
  ],
  vehicleName: [/^(vehicle|car|(year)?make(and)?model)s?$/],
  year: [/^(vehicle|car|model)?(year|yr)$/],
  make: [/^(vehicle|car)?make$/],
  model: [/^(vehicle|car)?model$/],
  color: [/^(vehicle|car)?colou?r$/],
  plate: [/^(vehicle|licen[cs]e)?plate(number|no)?$/],
  vin: [/^(vehicle)?vin(number|no)?$/],
  size: [/^(vehicle|car)?size$/, /^(vehicle|car|body)(type|class|style)$/],
} satisfies Record<string, RegExp[]>;

/** A file can hold several addresses. The one where the vehicle is most likely parked comes first. */
const ADDRESS_PREFIXES = [
  'service',
  'home',
  '',
  'address1',
  'shipping',
  'ship',
  'billing',
  'bill',
  'business',
  'other',
];

/** What follows the prefix in the header of each part of an address. */
const ADDRESS_PART_HEADERS = {
  street: '((street|address|streetaddress)(line)?[1-3]?|extendedaddress)',
  city: '(city|town)',
  region: '(state|region|province|stateprovince)',
  postalCode: '(zip|zipcode|postalcode|postcode|zippostalcode)',
  formatted: '(formatted|fulladdress|to[1-5]?)',
};

export type FieldName = keyof typeof FIELD_HEADERS;
export type AddressColumns = Record<keyof typeof ADDRESS_PART_HEADERS, number[]>;

/** Column indexes, best first. */
export interface ImportColumns {
  fields: Record<FieldName, number[]>;
  addresses: AddressColumns[];
  /** Maps a phone column to the column that labels it, such as `Mobile` or `Work Fax` in Google's export. */
  phoneLabels: Map<number, number>;
}

function toHeaderKey(header: string): string {
  // Without the replacement, `Customer #` would read as the name column `Customer`.
  return header
    .toLowerCase()
    .replace('#', 'number')
    .replace(/[^a-z\d]/g, '');
}

function findColumns(headerKeys: readonly string[], patterns: readonly RegExp[]): number[] {
  const indexes = patterns.flatMap((pattern) =>
    headerKeys.flatMap((key, index) => (pattern.test(key) ? index : [])),
  );

  return [...new Set(indexes)];
}

function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value)]);

  return Object.fromEntries(entries);
}

export function mapColumns(headerCells: readonly string[]): ImportColumns {
  const headerKeys = headerCells.map(toHeaderKey);
  const addresses = ADDRESS_PREFIXES.map((prefix) =>
    mapValues(ADDRESS_PART_HEADERS, (suffix) =>
      findColumns(headerKeys, [new RegExp(`^${prefix}${suffix}$`)]),
    ),
  );
  const labelIndexes = findColumns(headerKeys, [/^phone\d(label|type)$/]);

  return {
    fields: mapValues(FIELD_HEADERS, (patterns) => findColumns(headerKeys, patterns)),
    addresses: addresses.filter((address) => Object.values(address).flat().length > 0),
    phoneLabels: new Map(labelIndexes.map((labelIndex) => [labelIndex + 1, labelIndex])),
  };
}

export function isNameHeader(header: string): boolean {
  const { fullName, firstName, lastName, company } = FIELD_HEADERS;
  const key = toHeaderKey(header);

  return [...fullName, ...firstName, ...lastName, ...company].some((pattern) => pattern.test(key));
}

export function getMappedIndexes({ fields, addresses }: ImportColumns): Set<number> {
  return new Set([fields, ...addresses].flatMap((columns) => Object.values(columns).flat()));
}
