import { buildBook, buildChapter } from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

test('lists only the bookmark of the visible page, not those of its neighbours', async ({
  reader,
}) => {
  const first = await reader.openEpub(buildBook());
  const second = await reader.turnPage();
  const third = await reader.turnPage();
  await reader.turnPage('previous');

  const bookmarkIds = await reader.setBookmarks([
    { id: 'first', locator: first.locator },
    { id: 'second', locator: second.locator },
    { id: 'third', locator: third.locator },
  ]);

  expect(bookmarkIds).toEqual(['second']);
});

test('reports when a page turn leaves a bookmark', async ({ reader }) => {
  const { locator } = await reader.openEpub(buildBook());
  await reader.setBookmarks([{ id: 'first', locator }]);

  const { bookmarkIds } = await reader.captureMessage(
    { type: 'visibleBookmarksChanged' },
    () => reader.turnPage(),
  );

  expect(bookmarkIds).toEqual([]);
});

for (const settings of [{ textScale: 2 }, { mode: 'scroll' }]) {
  test(`finds a mid-paragraph bookmark with another ${Object.keys(settings)}`, async ({
    reader,
  }) => {
    const locator = 'epubcfi(/6/4!/4/62[p30]/1:43)';
    await reader.openEpub(buildBook(), { settings, target: { locator } });

    const bookmarkIds = await reader.setBookmarks([{ id: 'middle', locator }]);

    expect(bookmarkIds).toEqual(['middle']);
  });
}

test('does not extend the first page to a hidden element at the end of the chapter', async ({
  reader,
}) => {
  const body = `${buildChapter(1).body}<aside hidden="">Note</aside>`;
  await reader.openEpub(buildBook({ chapters: [{ body }] }));

  const bookmarkIds = await reader.setBookmarks([
    { id: 'later', locator: 'epubcfi(/6/2!/4/62[p30]/1:0)' },
  ]);

  expect(bookmarkIds).toEqual([]);
});

test('ignores a bookmark that no longer resolves', async ({ reader }) => {
  await reader.openEpub(buildBook());

  const bookmarkIds = await reader.setBookmarks([
    { id: 'stale', locator: 'epubcfi(/6/2!/4/900/1:0)' },
  ]);

  expect(bookmarkIds).toEqual([]);
});
