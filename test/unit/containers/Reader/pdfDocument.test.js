import {
  buildPosition,
  findChapterPage,
  flattenOutline,
  resolveTargetPage,
} from '../../../../src/containers/Reader/viewer/pdfDocument';

const PDF_DOCUMENT = {
  pageCount: 10,
  outline: [
    { label: 'Voters', pageNumber: 2, depth: 0 },
    { label: 'Registration', pageNumber: 4, depth: 1 },
    { label: 'Counting', pageNumber: 8, depth: 0 },
  ],
};

describe('flattenOutline', () => {
  it.each([
    ['Android', 0, 3],
    ['iOS', '0', '3'],
  ])('reads the page indexes of %s', (platform, parentIndex, childIndex) => {
    const children = [{ title: 'Child', pageIdx: childIndex, children: [] }];
    const entries = [{ title: 'Parent', pageIdx: parentIndex, children }];

    expect(flattenOutline(entries, 10)).toEqual([
      { label: 'Parent', pageNumber: 1, depth: 0 },
      { label: 'Child', pageNumber: 4, depth: 1 },
    ]);
  });

  it('keeps the children of an entry without a destination', () => {
    const children = [{ title: 'Child', pageIdx: '3', children: [] }];
    const entries = [
      { title: 'Parent', pageIdx: '9223372036854775807', children },
    ];

    expect(flattenOutline(entries, 10)).toEqual([
      { label: 'Child', pageNumber: 4, depth: 0 },
    ]);
  });

  it.each([undefined, '', '[{"title":'])('treats %j as no outline', entries => {
    expect(flattenOutline(entries, 10)).toEqual([]);
  });
});

it.each([
  [{ locator: '4', progress: 0.9 }, 4],
  [{ href: '8' }, 8],
  [{ pageLabel: '10' }, 10],
  [{ progress: 0 }, 1],
  [{ progress: 1 }, 10],
  [{ locator: '40', progress: 0.5 }, 5],
  [{ locator: 'epubcfi(/6/2)', progress: 0.3 }, 3],
  [{ locator: '40', progress: null }, null],
  [{ pageLabel: '11' }, null],
])('resolves the target %j to page %j', (target, expectedPage) => {
  expect(resolveTargetPage(target, 10)).toBe(expectedPage);
});

it.each([
  ['next', 4, 8],
  ['next', 8, null],
  ['previous', 5, 4],
  ['previous', 4, 2],
  ['previous', 2, null],
])('finds the %s chapter from page %i', (direction, page, expectedPage) => {
  expect(findChapterPage(PDF_DOCUMENT, page, direction)).toBe(expectedPage);
});

it.each([
  [1, null],
  [2, 'Voters'],
  [7, 'Registration'],
  [10, 'Counting'],
])('puts page %i in the chapter %j', (pageNumber, expectedLabel) => {
  const position = buildPosition(PDF_DOCUMENT, pageNumber);

  expect(position.chapterLabel).toBe(expectedLabel);
});
