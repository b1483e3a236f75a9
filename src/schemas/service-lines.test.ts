import {
  addBlankDraft,
  createDefaultLines,
  createServiceSelection,
  repricePackage,
  selectPackage,
  toggleAddOn,
  updateDraft,
} from '@/domain/service-selection';

import { parseLineDrafts } from './service-lines';

const FULL_DETAIL = {
  id: 'full',
  name: 'Full detail',
  durationMinutes: 180,
  priceCentsBySize: {
    coupe: 11_000,
    sedan: 12_000,
    smallSUV: 14_000,
    largeSUV: 17_000,
    truck: 16_000,
    oversize: 22_000,
  },
};
const WASH = { ...FULL_DETAIL, id: 'wash', name: 'Wash', durationMinutes: 90 };
const PET_HAIR = { id: 'pet', name: 'Pet hair removal', priceCents: 2000 };
const STORED_PACKAGE_LINE = {
  id: 'row-1',
  kind: 'package',
  label: 'Old name',
  cents: 9900,
  catalogItemId: 'full',
};

function getLines(selection) {
  return parseLineDrafts(selection.drafts).lines;
}

test.each([
  ['sedan', 12_000],
  ['truck', 16_000],
  [null, 11_000],
])('prices a package for the size %s', (size, expectedCents) => {
  const selection = selectPackage(createServiceSelection([]), FULL_DETAIL, size);

  expect(getLines(selection)).toEqual([
    { kind: 'package', label: 'Full detail', cents: expectedCents, catalogItemId: 'full' },
  ]);
});

test('returns untouched stored lines of every kind as they were', () => {
  const lines = [
    STORED_PACKAGE_LINE,
    { id: 'row-2', kind: 'addOn', label: 'Removed add-on', cents: 0, catalogItemId: 'removed' },
    { id: 'row-3', kind: 'surcharge', label: 'Mud', cents: 1234, catalogItemId: null },
    { id: 'row-4', kind: 'travel', label: 'Mileage', cents: 1500, catalogItemId: null },
    { id: 'row-5', kind: 'discount', label: 'Veteran', cents: -1000, catalogItemId: null },
    { id: 'row-6', kind: 'credit', label: 'Refund', cents: -3005, catalogItemId: null },
  ];

  expect(getLines(createServiceSelection(lines))).toEqual(lines);
});

test('picking the current package again keeps its copied label and price', () => {
  const selection = selectPackage(createServiceSelection([STORED_PACKAGE_LINE]), FULL_DETAIL, 'truck');

  expect(getLines(selection)).toEqual([STORED_PACKAGE_LINE]);
});

test('another package takes the row of the previous one', () => {
  const selection = selectPackage(createServiceSelection([STORED_PACKAGE_LINE]), WASH, 'truck');

  expect(getLines(selection)).toMatchObject([{ id: 'row-1', label: 'Wash' }]);
});

test('a package sets the duration', () => {
  expect(selectPackage(createServiceSelection([], 240), WASH, 'truck').durationMinutes).toBe(90);
});

test('a removed package keeps its price for another size', () => {
  const selection = repricePackage(createServiceSelection([STORED_PACKAGE_LINE]), [WASH], 'oversize');

  expect(getLines(selection)).toEqual([STORED_PACKAGE_LINE]);
});

test('toggling an add-on twice removes it', () => {
  expect(getLines(toggleAddOn(toggleAddOn(createServiceSelection([]), PET_HAIR), PET_HAIR))).toEqual([]);
});

test('orders lines by kind, whatever the order of picking', () => {
  const withAddOn = toggleAddOn(createServiceSelection(createDefaultLines(1500)), PET_HAIR);

  const lines = getLines(selectPackage(withAddOn, WASH, 'truck'));

  expect(lines.map((line) => line.kind)).toEqual(['package', 'addOn', 'travel']);
});

test.each([
  ['surcharge', ''],
  ['discount', 'Discount'],
])('drops a %s that was added and left blank', (kind, label) => {
  const selection = addBlankDraft(createServiceSelection([STORED_PACKAGE_LINE]), kind, label);

  expect(parseLineDrafts(selection.drafts)).toMatchObject({
    lines: [STORED_PACKAGE_LINE],
    errorMessage: null,
  });
});

test.each([
  [{ amountText: '' }, 'amount', /Enter an amount/],
  [{ amountText: '12,50' }, 'amount', /Enter an amount/],
  [{ amountText: '-5' }, 'amount', /Enter an amount/],
  [{ amountText: '1000000' }, 'amount', /up to \$999,999.99/],
  [{ label: '  ' }, 'label', /Say what this is for/],
  [{ label: 'x'.repeat(121) }, 'label', /at most 120/],
])('reports the edit %j', (changes, fieldName, expectedMessage) => {
  const selection = updateDraft(createServiceSelection([STORED_PACKAGE_LINE]), 0, changes);

  expect(parseLineDrafts(selection.drafts).errorsByKey.get(0)[fieldName]).toMatch(expectedMessage);
});

test('refuses a travel fee without a service', () => {
  const { drafts } = createServiceSelection(createDefaultLines(1500));

  expect(parseLineDrafts(drafts).errorMessage).toBe('Pick a package or an extra');
});
