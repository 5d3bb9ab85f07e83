import { buildBook, buildChapter } from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

for (const mode of ['scroll', 'paged']) {
  const settings = { isScreenReaderEnabled: true, mode };

  test(`resumes at the paragraph that had focus in ${mode} mode`, async ({
    reader,
  }) => {
    await reader.openEpub(buildBook(), { settings });
    const { locator } = await reader.capturePosition('turn', () =>
      reader.frame.locator('#p30').focus(),
    );

    await reader.loadPage();
    await reader.openEpub(buildBook(), { settings, target: { locator } });

    await expect(reader.frame.locator('#p30')).toBeFocused();
    await expect(reader.frame.locator('#p30')).toBeInViewport();
  });

  test(`focuses the heading of a chapter picked in the contents in ${mode} mode`, async ({
    reader,
  }) => {
    await reader.openEpub(buildBook(), { settings });

    await reader.goTo({ href: reader.book.contents[2].href });

    await expect(
      reader.frame.getByText('Chapter 3', { exact: true }),
    ).toBeFocused();
    expect(reader.listMoves()).toHaveLength(1);
  });
}

test('follows focus once a screen reader is turned on', async ({ reader }) => {
  await reader.openEpub(buildBook());
  await reader.applySettings({ isScreenReaderEnabled: true });

  const position = await reader.capturePosition('turn', () =>
    reader.frame.locator('#p30').focus(),
  );

  expect(position.excerpt).toMatch(/^Paragraph 30/);
});

test('turns no page when a screen reader activates text at the edge', async ({
  reader,
}) => {
  await reader.openEpub(buildBook(), {
    settings: { isScreenReaderEnabled: true },
  });

  await reader.captureMessage({ type: 'centerTapped' }, () =>
    reader.tapScreen(0.9),
  );

  expect(await reader.getVisibleText()).toMatch(/^Chapter 1/);
});

test('shows the page of a link that the Tab key reaches', async ({
  reader,
}) => {
  const body = `${buildChapter(1).body}<p><a href="#p1">Top</a></p>`;
  await reader.openEpub(buildBook({ chapters: [{ body }] }));

  const position = await reader.capturePosition('turn', () =>
    reader.page.keyboard.press('Tab'),
  );

  expect(position.excerpt).toBe('Top');
});

test("names the chapter frame with the book's title", async ({ reader }) => {
  await reader.openEpub(buildBook());

  expect(await reader.frame.evaluate(() => window.frameElement.title)).toBe(
    'Sample Book',
  );
});
