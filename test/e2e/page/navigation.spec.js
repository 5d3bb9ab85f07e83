import { buildBook, buildChapter } from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

const NESTED_BOOK = buildBook({
  contents: [
    {
      label: 'Part One',
      children: [
        { label: 'Opening', href: '../chapter-1.xhtml' },
        { label: 'Sorting', href: '../chapter-1.xhtml#p31' },
      ],
    },
    {
      label: '<img src="missing.bmp" alt="Counting"/>',
      href: '../chapter-2.xhtml',
    },
    { label: 'Appeals', href: '../chapter-3.xhtml' },
  ],
  pageList: [
    { label: 'iv', href: '../chapter-1.xhtml#p1' },
    { label: '1', href: '../chapter-2.xhtml#p1' },
    { label: '[Pg 2]', href: '../chapter-2.xhtml#p40' },
  ],
});

test('lists nested contents with the progress of each entry', async ({
  reader,
}) => {
  await reader.openEpub(NESTED_BOOK);

  const { contents } = await reader.captureMessage(
    { type: 'contentsMeasured' },
    () => reader.sendCommand('measureContents'),
  );

  expect(
    contents.map(({ label, depth, progress }) => [
      label,
      depth,
      Math.round(progress * 100),
    ]),
  ).toEqual([
    ['Part One', 0, 0],
    ['Opening', 1, 0],
    ['Sorting', 1, 17],
    ['Counting', 0, 33],
    ['Appeals', 0, 67],
  ]);
});

test('goes to a contents entry inside a chapter file', async ({ reader }) => {
  await reader.openEpub(NESTED_BOOK);
  const { id, href } = reader.book.contents[2];

  const position = await reader.goTo({ href });

  expect(position).toMatchObject({ chapterId: id, chapterLabel: 'Sorting' });
  expect(await reader.getVisibleText()).toContain('Paragraph 31 of chapter 1');
});

test('follows a relative, percent-encoded contents link', async ({
  reader,
}) => {
  const chapters = [
    buildChapter(1),
    {
      path: 'Text/part 2.xhtml',
      body: `${buildChapter(2).body}<h2 id="s3">Section 3</h2>`,
    },
  ];
  const contents = [{ label: 'Section 3', href: '../Text/part%202.xhtml#s3' }];
  await reader.openEpub(buildBook({ chapters, contents }));

  await reader.goTo({ href: reader.book.contents[0].href });

  expect(await reader.getVisibleText()).toContain('Section 3');
});

test('goes to the text after a hidden anchor', async ({ reader }) => {
  const body = `${buildChapter(1).body}<span id="anchor" hidden=""/><p>Destination</p>`;
  await reader.openEpub(buildBook({ chapters: [{ body }] }));

  await reader.goTo({ href: 'chapter-1.xhtml#anchor' });

  expect(await reader.getVisibleText()).toContain('Destination');
});

for (const [direction, expectedLabel] of [
  ['next', 'Appeals'],
  ['previous', 'Sorting'],
]) {
  test(`turns to the ${direction} chapter`, async ({ reader }) => {
    await reader.openEpub(NESTED_BOOK, { target: { progress: 0.5 } });

    const position = await reader.turnChapter(direction);

    expect(position.chapterLabel).toBe(expectedLabel);
  });
}

for (const [progress, expected] of [
  [0, { hasPreviousChapter: false, hasNextChapter: true }],
  [0.42, { hasPreviousChapter: true, hasNextChapter: true }],
  [1, { hasPreviousChapter: true, hasNextChapter: false }],
]) {
  test(`goes to progress ${progress}`, async ({ reader }) => {
    await reader.openEpub(NESTED_BOOK, { target: { progress: 0.7 } });

    const position = await reader.goTo({ progress });

    expect(position).toMatchObject({
      ...expected,
      progress: expect.closeTo(progress, 2),
    });
  });
}

test('counts the minutes left down to the next contents entry', async ({
  reader,
}) => {
  const start = await reader.openEpub(NESTED_BOOK, {
    target: { href: 'chapter-2.xhtml' },
  });

  const end = await reader.goTo({ href: 'chapter-1.xhtml#p28' });

  expect([start.minutesLeft, end.minutesLeft]).toEqual([5, 1]);
});

test('reports the range of print pages', async ({ reader }) => {
  await reader.openEpub(NESTED_BOOK);

  expect(reader.book.pageRange).toEqual({ firstLabel: 'iv', lastLabel: '2' });
});

test('goes to a print page', async ({ reader }) => {
  await reader.openEpub(NESTED_BOOK);

  const position = await reader.goTo({ pageLabel: '2' });

  expect(position.pageLabel).toBe('2');
  expect(await reader.getVisibleText()).toContain('Paragraph 40 of chapter 2');
});

for (const target of [
  { pageLabel: '99' },
  { href: 'missing.xhtml' },
  { locator: 'epubcfi(/6/4!/4/900)' },
]) {
  test(`stays on the page when a ${Object.keys(target)} does not exist`, async ({
    reader,
  }) => {
    await reader.openEpub(NESTED_BOOK);

    const failure = await reader.captureMessage({ type: 'failed' }, () =>
      reader.sendCommand('goTo', { target }),
    );

    expect(failure.code).toBe('target_not_found');
    expect(reader.listMoves()).toEqual([]);
  });
}

test('keeps the progress while a non-linear section is shown', async ({
  reader,
}) => {
  const chapters = [buildChapter(1), { body: '<p>Answers</p>', linear: 'no' }];
  const { progress } = await reader.openEpub(buildBook({ chapters }), {
    target: { progress: 0.2 },
  });

  const position = await reader.goTo({ href: 'chapter-2.xhtml' });

  expect(position).toMatchObject({ excerpt: 'Answers', progress });
});
