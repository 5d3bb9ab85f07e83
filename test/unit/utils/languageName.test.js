import { getLanguageName } from '../../../src/utils/languageName';

describe('getLanguageName', () => {
  it.each([
    ['en-GB', 'English'],
    ['TH', 'Thai'],
    ['grc', 'GRC'],
  ])('names %p as %p', (languageTag, expected) => {
    expect(getLanguageName(languageTag)).toBe(expected);
  });
});
