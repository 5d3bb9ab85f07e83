import { getParagraphAlignment } from '../../../src/utils/textDirection';

it.each([
  ['دليل الناخب', 'right'],
  ['2024: מדריך לבוחר', 'right'],
  ['A guide to دليل الناخب', 'left'],
  ['คู่มือเลือกตั้ง', 'left'],
  ['', 'left'],
])('aligns %j to the %s', (text, expectedAlignment) => {
  expect(getParagraphAlignment(text)).toBe(expectedAlignment);
});
