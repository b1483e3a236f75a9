import { toFileName } from './outgoing-files';

test.each([
  ['Invoice 1042 - Dana Reyes', 'Invoice 1042 - Dana Reyes.pdf'],
  ['Report - Nguyễn 测试', 'Report - Nguyễn 测试.pdf'],
  ['../A/B: 50% #1?', 'A B 50 1.pdf'],
  ['***', 'Curbshine.pdf'],
  ['a'.repeat(300), `${'a'.repeat(60)}.pdf`],
])('turns the title %j into a safe file name', (title, expectedName) => {
  expect(toFileName(title, 'pdf')).toBe(expectedName);
});
