import { parseAuthors } from '../../../src/utils/authorNames';

describe('parseAuthors', () => {
  it.each([
    ['John Stuart Mill', { given: 'John Stuart', family: 'Mill' }],
    ['W. E. B. Du Bois', { given: 'W. E. B.', family: 'Du Bois' }],
    ['Du Bois, W. E. B.', { given: 'W. E. B.', family: 'Du Bois' }],
    ['Peña, Inés', { given: 'Inés', family: 'Peña' }],
    [
      'Martin Luther King, Jr.',
      { given: 'Martin Luther', family: 'King', suffix: 'Jr.' },
    ],
    ['Plato', { family: 'Plato' }],
    ['Office of Law and Elections', { family: 'Office of Law and Elections' }],
  ])('reads %s as one name', (author, expectedName) => {
    expect(parseAuthors(author)).toEqual([expectedName]);
  });

  it.each([
    'John Jay, James Madison',
    'John Jay and James Madison',
    'Jay, John; Madison, James',
  ])('reads %s as two names', author => {
    expect(parseAuthors(author)).toEqual([
      { given: 'John', family: 'Jay' },
      { given: 'James', family: 'Madison' },
    ]);
  });

  it.each(['', null])('finds no name in %p', author => {
    expect(parseAuthors(author)).toEqual([]);
  });
});
