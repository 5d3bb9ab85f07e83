import {
  BOOK_SCRIPT,
  buildRemoteMarkup,
  SCRIPTED_MARKUP,
  startRemoteHost,
} from '../../support/reader/activeContent.mjs';
import {
  buildBook,
  buildChapter,
  buildSingleChapterBook,
} from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

for (const [kind, chapter] of [
  ['an XHTML chapter', { body: SCRIPTED_MARKUP }],
  ['a chapter declared as XML', { path: 'chapter.xml', body: SCRIPTED_MARKUP }],
  [
    'an SVG chapter',
    {
      path: 'chapter.svg',
      content: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9" onload="${BOOK_SCRIPT}"><script>${BOOK_SCRIPT}</script></svg>`,
    },
  ],
]) {
  test(`runs no script in ${kind}`, async ({ reader }) => {
    const book = buildBook({
      chapters: [chapter, buildChapter(2)],
      files: { 'book.js': BOOK_SCRIPT },
    });

    await reader.openEpub(book);
    await reader.turnPage();

    expect(reader.listMessages('scriptRan')).toEqual([]);
  });
}

test('ignores a javascript: link', async ({ reader }) => {
  await reader.openEpub(
    buildSingleChapterBook(`<a href="javascript:${BOOK_SCRIPT}">Link</a>`),
  );

  const message = await reader.captureMessage({}, async () => {
    await reader.frame.getByText('Link').tap();
    await reader.tapScreen(0.5);
  });

  expect(message.type).toBe('centerTapped');
});

test('opens no connection for remote resources', async ({ reader }) => {
  const remoteHost = await startRemoteHost();
  const chapters = [
    { body: buildRemoteMarkup(remoteHost.url) },
    buildChapter(2),
  ];

  await reader.openEpub(buildBook({ chapters }));
  await reader.turnPage();

  expect(remoteHost.connectionCount).toBe(0);
});

test('counts a removed script when it resolves a locator', async ({
  reader,
}) => {
  await reader.openEpub(
    buildSingleChapterBook('<script/><p>First</p><p>Second</p>'),
  );

  const position = await reader.goTo({ locator: 'epubcfi(/6/2!/4/6)' });

  expect(position.excerpt).toBe('Second');
});
