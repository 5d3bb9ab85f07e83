import {
  buildBook,
  buildSingleChapterBook,
} from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

async function listenToEnd(reader) {
  const sentences = [];
  let sentence = await reader.selectSentence('current');
  while (sentence) {
    sentences.push(sentence);
    sentence = await reader.selectSentence('next');
  }
  return sentences;
}

for (const [behavior, body, expectedTexts] of [
  [
    'splits at sentences and blocks',
    '<h1>Voting</h1><p>Polls open. They <b>close</b>\n at ten.</p>',
    ['Voting', 'Polls open.', 'They close at ten.'],
  ],
  [
    'does not split at an abbreviation',
    '<p>Art. Five binds the U.S. Senate. It applies.</p>',
    ['Art. Five binds the U.S. Senate.', 'It applies.'],
  ],
  [
    'omits note numbers and hidden text',
    '<p>Seals hold.<a epub:type="noteref" href="#note">12</a> Boxes open.</p><p hidden="">Hidden.</p><p>* * *</p>',
    ['Seals hold.', 'Boxes open.'],
  ],
  [
    'cuts a sentence of over 1,000 characters',
    `<p>${'vote '.repeat(201)}</p>`,
    ['vote '.repeat(200).trim(), 'vote'],
  ],
]) {
  test(behavior, async ({ reader }) => {
    await reader.openEpub(buildSingleChapterBook(body));

    const sentences = await listenToEnd(reader);

    expect(sentences.map(sentence => sentence.text)).toEqual(expectedTexts);
  });
}

test("gives each sentence its own language or the book's", async ({
  reader,
}) => {
  const body =
    '<p>El voto es secreto.</p><p xml:lang="fr-CA">Le vote est secret.</p>';
  await reader.openEpub(buildSingleChapterBook(body, { language: 'es' }));

  const sentences = await listenToEnd(reader);

  expect(sentences.map(sentence => sentence.language)).toEqual(['es', 'fr-CA']);
});

test('starts at the reading position and marks the sentence', async ({
  reader,
}) => {
  await reader.openEpub(buildBook(), {
    target: { href: 'chapter-2.xhtml#p30' },
  });

  const { text } = await reader.selectSentence('current');

  expect(text).toBe('Paragraph 30 of chapter 2.');
  expect(await reader.listMarkedTexts()).toEqual([text]);
});

test('resumes at the marked sentence', async ({ reader }) => {
  await reader.openEpub(buildBook());
  await reader.selectSentence('current');
  const markedSentence = await reader.selectSentence('next');

  const sentence = await reader.selectSentence('current');

  expect(sentence).toEqual(markedSentence);
});

for (const mode of ['paged', 'scroll']) {
  test(`keeps the spoken paragraph on screen in ${mode} mode`, async ({
    reader,
  }) => {
    await reader.openEpub(buildBook(), { settings: { mode } });

    let sentence = await reader.selectSentence('current');
    while (!sentence.text.startsWith('Paragraph 15')) {
      sentence = await reader.selectSentence('next');
    }

    expect(await reader.getVisibleText()).toContain('Paragraph 15');
  });
}

test('crosses into the next chapter with text', async ({ reader }) => {
  const chapters = [
    { body: '<p>First.</p>' },
    { body: '<hr/>' },
    { body: '<p>Last.</p>' },
  ];
  await reader.openEpub(buildBook({ chapters }));

  const sentences = await listenToEnd(reader);

  expect(sentences.map(sentence => sentence.text)).toEqual(['First.', 'Last.']);
  expect(await reader.getVisibleText()).toBe('Last.');
});

test('skips back into the previous chapter', async ({ reader }) => {
  await reader.openEpub(buildBook(), { target: { href: 'chapter-2.xhtml' } });
  await reader.selectSentence('current');

  await reader.selectSentence('previous');
  const { text } = await reader.selectSentence('previous');

  expect(text).toBe('Paragraph 60 of chapter 1.');
});

test('continues from the page that the reader moved to', async ({ reader }) => {
  await reader.openEpub(buildBook());
  await reader.selectSentence('current');
  await reader.goTo({ href: 'chapter-1.xhtml#p40' });

  const { text } = await reader.selectSentence('next');

  expect(text).toBe('Paragraph 40 of chapter 1.');
});

test('removes the mark on clearSentence', async ({ reader }) => {
  await reader.openEpub(buildBook());
  await reader.selectSentence('current');

  await reader.sendCommand('clearSentence');

  expect(await reader.listMarks()).toEqual([]);
});
