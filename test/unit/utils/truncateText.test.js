import { truncateText } from '../../../src/utils/truncateText';

it.each([
  ['vote', 'vote'],
  ['voters', 'vot…'],
  ['𠮷𠮷𠮷𠮷𠮷', '𠮷𠮷𠮷…'],
])('truncates %s to four code points', (text, expectedText) => {
  expect(truncateText(text, 4)).toBe(expectedText);
});
