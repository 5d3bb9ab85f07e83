import { buildBook, buildChapter } from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

const LINKED_BOOK = buildBook({
  chapters: [
    {
      body: `<p>Seals are checked.<a epub:type="noteref" href="notes.xhtml#note-1">1</a></p>
        <p>Boxes are opened.<a id="reference-2" href="notes.xhtml#note-2">[2]</a></p>
        <p><a href="chapter-2.xhtml#p30">Recounts</a></p>
        <p><a href="https://elections.example/results">Results</a></p>`,
    },
    buildChapter(2),
    {
      path: 'notes.xhtml',
      body: `<aside id="note-1"><p>Each seal has a <b>number</b>.</p><p>It is &lt;recorded&gt;. <a epub:type="backlink" href="chapter-1.xhtml">Back</a></p></aside>
        <p><a id="note-2" href="chapter-1.xhtml#reference-2">[2]</a> Observers attend.</p>`,
    },
  ],
});

function tapLink(reader, name) {
  return reader.frame.getByText(name, { exact: true }).tap();
}

for (const [kind, name, expectedText] of [
  ['an EPUB 3 note', '1', 'Each seal has a number.\n\nIt is <recorded>.'],
  ['a note without markup', '[2]', '[2] Observers attend.'],
]) {
  test(`sends ${kind} as text and stays on the page`, async ({ reader }) => {
    await reader.openEpub(LINKED_BOOK);

    const { text } = await reader.captureMessage(
      { type: 'footnoteOpened' },
      () => tapLink(reader, name),
    );

    expect(text).toBe(expectedText);
    expect(reader.listMoves()).toEqual([]);
  });
}

test('jumps along the link from a note back to the text', async ({
  reader,
}) => {
  await reader.openEpub(LINKED_BOOK, { target: { href: 'notes.xhtml' } });

  const position = await reader.capturePosition('jump', () =>
    tapLink(reader, '[2]'),
  );

  expect(position.chapterLabel).toBe('Chapter 1');
});

test('jumps along an internal link', async ({ reader }) => {
  await reader.openEpub(LINKED_BOOK);

  await reader.capturePosition('jump', () => tapLink(reader, 'Recounts'));

  expect(await reader.getVisibleText()).toContain('Paragraph 30 of chapter 2');
});

test('hands an external link to the app', async ({ reader }) => {
  await reader.openEpub(LINKED_BOOK);

  const { url } = await reader.captureMessage(
    { type: 'externalLinkTapped' },
    () => tapLink(reader, 'Results'),
  );

  expect(url).toBe('https://elections.example/results');
  expect(await reader.getVisibleText()).toContain('Seals are checked.');
});
