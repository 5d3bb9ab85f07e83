import { formatCitation } from '../../../src/utils/citation';

const ON_LIBERTY = {
  title: 'On Liberty',
  author: 'John Stuart Mill',
  publisher: 'Civic Press',
  publicationYear: 1859,
};

describe('formatCitation', () => {
  it.each([
    ['apa', 'Mill, J. S. (1859). On Liberty. Civic Press.'],
    ['mla', 'Mill, John Stuart. On Liberty. Civic Press, 1859.'],
    ['chicago', 'Mill, John Stuart. On Liberty. Civic Press, 1859.'],
  ])('cites one author in %s', (style, expected) => {
    expect(formatCitation({ title: ON_LIBERTY, style })).toBe(expected);
  });

  it.each([
    ['apa', 'Hamilton, A., Jay, J., & Madison, J. (1788). The Federalist.'],
    ['mla', 'Hamilton, Alexander, et al. The Federalist. 1788.'],
    [
      'chicago',
      'Hamilton, Alexander, John Jay, and James Madison. The Federalist. 1788.',
    ],
  ])('cites three authors in %s', (style, expected) => {
    const title = {
      title: 'The Federalist',
      author: 'Alexander Hamilton, John Jay, James Madison',
      publicationYear: 1788,
    };

    expect(formatCitation({ title, style })).toBe(expected);
  });

  it.each([
    ['apa', 'Who Can Vote? (n.d.).'],
    ['mla', 'Who Can Vote?'],
    ['chicago', 'Who Can Vote? n.d.'],
  ])('cites a title with no other metadata in %s', (style, expected) => {
    expect(formatCitation({ title: { title: 'Who Can Vote?' }, style })).toBe(
      expected,
    );
  });

  it.each([
    ['apa', { pageLabel: '12' }, '(Mill, 1859, p. 12)'],
    ['mla', { pageLabel: '12' }, '(Mill 12)'],
    ['chicago', { pageLabel: '12' }, 'Mill, On Liberty, 12.'],
    [
      'apa',
      { sectionLabel: 'Applications' },
      '(Mill, 1859, “Applications” section)',
    ],
    ['mla', { sectionLabel: 'Applications' }, '(Mill, “Applications”)'],
    [
      'chicago',
      { sectionLabel: 'Applications' },
      'Mill, On Liberty, under “Applications.”',
    ],
  ])(
    'starts with the %s in-text citation of %j',
    (style, location, expected) => {
      const [firstLine] = formatCitation({
        title: ON_LIBERTY,
        style,
        ...location,
      }).split('\n');

      expect(firstLine).toBe(expected);
    },
  );

  it('keeps the hyphen between initials in APA', () => {
    const title = { ...ON_LIBERTY, author: 'Jean-Jacques Rousseau' };

    expect(formatCitation({ title, style: 'apa' })).toMatch(
      /^Rousseau, J\.-J\. /,
    );
  });

  it('omits a publisher that is also the author in APA', () => {
    const title = {
      title: 'Voting',
      author: 'Election Office',
      publisher: 'Election Office',
      publicationYear: 2026,
    };

    expect(formatCitation({ title, style: 'apa' })).toBe(
      'Election Office. (2026). Voting.',
    );
  });
});
