import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import {
  buildBitmap,
  buildBook,
  buildChapter,
  buildSingleChapterBook,
  listNumbers,
} from '../../support/reader/bookContent.mjs';
import { ChromiumReader } from '../../support/reader/ChromiumReader.mjs';
import { expect, test } from '../../support/reader/fixtures';

const MEGABYTE = 1024 * 1024;

function buildIllustratedBook(imageCount) {
  const bitmap = buildBitmap(MEGABYTE);
  const numbers = listNumbers(imageCount);
  return buildSingleChapterBook(
    numbers
      .map(number => `<img id="image-${number}" src="${number}.bmp" alt=""/>`)
      .join(''),
    {
      files: Object.fromEntries(
        numbers.map(number => [`${number}.bmp`, bitmap]),
      ),
    },
  );
}

function renameEntries(bytes, renamePath) {
  const entries = Object.entries(unzipSync(bytes));
  return zipSync(
    Object.fromEntries(
      entries.map(([path, content]) => [renamePath(path), content]),
    ),
  );
}

function buildObfuscatedFont() {
  const key = createHash('sha1').update('sample').digest();
  return readFileSync(
    'node_modules/@fontsource/literata/files/literata-latin-400-normal.woff2',
  ).map((byte, index) =>
    index < 1040 ? byte ^ key[index % key.length] : byte,
  );
}

test('opens a new book at its first page', async ({ reader }) => {
  const position = await reader.openEpub(buildBook());

  expect(position).toMatchObject({ progress: 0, chapterLabel: 'Chapter 1' });
  expect(await reader.getVisibleText()).toMatch(/^Chapter 1 Paragraph 1 of/);
});

test('skips a non-linear first section', async ({ reader }) => {
  const chapters = [{ body: '<p>Answers</p>', linear: 'no' }, buildChapter(2)];

  const position = await reader.openEpub(buildBook({ chapters }));

  expect(position.chapterLabel).toBe('Chapter 2');
});

test('reopens at a saved position and reports no move', async ({ reader }) => {
  const locator = 'epubcfi(/6/4!/4/62[p30]/1:0)';

  const position = await reader.openEpub(buildBook(), { target: { locator } });

  expect(position.locator).toBe(locator);
  expect(await reader.getVisibleText()).toContain('Paragraph 30 of chapter 2');
  expect(reader.listMoves()).toEqual([]);
});

for (const [cause, locator] of [
  ['chapter is gone', 'epubcfi(/6/40!/4/2/1:0)'],
  ['paragraph is gone', 'epubcfi(/6/2!/4/900/1:0)'],
  ['syntax is not a CFI', '12'],
]) {
  test(`opens at the saved progress when the locator's ${cause}`, async ({
    reader,
  }) => {
    const position = await reader.openEpub(buildBook(), {
      target: { locator, progress: 0.5 },
    });

    expect(position.progress).toBeCloseTo(0.5, 2);
  });
}

test('moves under 5 MB across the bridge to open a 100 MB book', async ({
  reader,
}) => {
  await reader.openEpub(buildIllustratedBook(100));
  await expect(reader.frame.locator('#image-2')).toBeVisible();

  const byteCount = reader
    .listMessages('bytesRequested')
    .reduce((sum, request) => sum + request.length, 0);
  expect((byteCount * 4) / 3).toBeLessThan(5 * MEGABYTE);
});

test('loads a large image when its page is reached', async ({ reader }) => {
  await reader.openEpub(buildIllustratedBook(10));

  await reader.goTo({ href: 'chapter-1.xhtml#image-9' });

  await expect(reader.frame.locator('#image-9')).toBeVisible();
  await expect(reader.frame.locator('#image-9')).toBeInViewport();
});

test('decodes an obfuscated font', async ({ reader }) => {
  const encryption =
    '<encryption xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#"><EncryptionMethod Algorithm="http://www.idpf.org/2008/embedding"/><CipherData><CipherReference URI="font.woff2"/></CipherData></EncryptedData></encryption>';
  const body =
    '<style>@font-face { font-family: Embedded; src: url(font.woff2) }</style><p>Text</p>';
  const files = {
    'font.woff2': buildObfuscatedFont(),
    'META-INF/encryption.xml': encryption,
  };
  await reader.openEpub(buildSingleChapterBook(body, { files }));

  const status = await reader.frame.evaluate(
    async () => (await document.fonts.load('1em Embedded'))[0].status,
  );

  expect(status).toBe('loaded');
});

for (const [fault, content] of [
  [
    'malformed markup',
    '<html><head><title/></head><body><p>Peña&nbsp;votes<br></body></html>',
  ],
  ['UTF-16 text', Buffer.from('\ufeff<p>Peña votes</p>', 'utf16le')],
  [
    'Latin-1 text',
    Buffer.from(
      '<?xml version="1.0" encoding="ISO-8859-1"?><p>Peña votes</p>',
      'latin1',
    ),
  ],
]) {
  test(`shows a chapter with ${fault}`, async ({ reader }) => {
    await reader.openEpub(buildBook({ chapters: [{ content }] }));

    expect(await reader.getVisibleText()).toBe('Peña votes');
  });
}

for (const [fault, renamePath] of [
  ['inside a directory', path => `book/${path}`],
  ['named in another case', path => path.toUpperCase()],
  ['named with backslashes', path => path.replaceAll('/', '\\')],
]) {
  test(`opens an archive whose files are ${fault}`, async ({ reader }) => {
    await reader.openEpub(renameEntries(buildBook(), renamePath));

    expect(await reader.getVisibleText()).toContain('Paragraph 1 of chapter 1');
  });
}

test('reports a truncated file as unreadable', async ({ reader }) => {
  await reader.sendEpub(buildBook().subarray(0, 1000));

  const failure = await reader.waitForMessage({ type: 'failed' });

  expect(failure.code).toBe('unreadable_book');
});

for (const [gesture, turnPage] of [
  [
    'a command',
    reader => reader.sendCommand('turnPage', { direction: 'next' }),
  ],
  ['a swipe', reader => reader.swipeScreen({ deltaX: -300 })],
]) {
  test(`reports a chapter that cannot be read after ${gesture}`, async ({
    reader,
  }) => {
    const storedChapter = { content: Buffer.alloc(MEGABYTE, 'text ') };
    await reader.openEpub(
      buildBook({ chapters: [buildChapter(1, 1), storedChapter] }),
    );
    reader.readError = 'Record failed authentication';

    const failure = await reader.captureMessage({ type: 'failed' }, () =>
      turnPage(reader),
    );

    expect(failure.code).toBe('unreadable_book');
  });
}

test('reports an engine without CSS nesting as outdated', async ({ page }) => {
  const reader = new ChromiumReader(page);
  await page.addInitScript(() => {
    CSS.supports = () => false;
  });

  await reader.connectBridge();
  await reader.loadPage();

  expect(reader.messages).toMatchObject([
    { type: 'failed', code: 'outdated_webview' },
  ]);
});

test('opens a book in the oldest supported engines, which lack newer functions', async ({
  page,
}) => {
  const reader = new ChromiumReader(page);
  await page.addInitScript(() => {
    delete Map.groupBy;
    delete Object.groupBy;
    delete Uint8Array.fromBase64;
  });
  await reader.connectBridge();
  await reader.loadPage();

  await reader.openEpub(buildBook());

  expect(await reader.getVisibleText()).toContain('Paragraph 1 of chapter 1');
});
