import axe from 'axe-core';

import {
  buildBook,
  buildSingleChapterBook,
} from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';
import { DARK_SETTINGS } from '../../support/reader/readerPage.mjs';

const SIZED_BOOK = buildBook({
  chapters: [
    {
      head: '<link rel="stylesheet" href="book.css"/>',
      body: `<h1>Heading</h1>
        <p class="pixels">Pixels</p>
        <p class="keyword">Keyword</p>
        <p class="shorthand">Shorthand</p>
        <p class="root">Root</p>
        <p style="font-size: 10pt !important">Inline</p>
        <font size="2">Legacy</font>`,
    },
  ],
  files: {
    'book.css': `@import "imported.css";
      html { font-size: 62.5% }
      h1 { font-size: 20px }
      .pixels { font-size: 12px }
      .root { font-size: 1.6rem }
      @media screen { .keyword { font-size: small } }`,
    'imported.css': '.shorthand { font: italic 11pt/12pt Georgia }',
  },
});

function readFontSizes(reader) {
  return reader.frame
    .locator('h1, p, font')
    .evaluateAll(elements =>
      elements.map(element => parseFloat(getComputedStyle(element).fontSize)),
    );
}

test('scales absolute, keyword and inline important sizes alike', async ({
  reader,
}) => {
  await reader.openEpub(SIZED_BOOK);
  const initialSizes = await readFontSizes(reader);

  await reader.applySettings({ textScale: 1.5 });

  expect(await readFontSizes(reader)).toEqual(
    initialSizes.map(size => expect.closeTo(size * 1.5)),
  );
});

test('keeps headings larger than body text', async ({ reader }) => {
  await reader.openEpub(SIZED_BOOK, { settings: { textScale: 1.5 } });

  const [headingSize, ...bodySizes] = await readFontSizes(reader);

  expect(headingSize).toBeGreaterThan(Math.max(...bodySizes));
});

test("replaces the book's colours with the dark theme's", async ({
  reader,
}) => {
  const body = `<style>body { background: white } #rule { color: black !important; background: white !important }</style>
    <p id="rule">Rule</p><p style="color: #000 !important">Inline</p><font color="black">Legacy</font>`;

  await reader.openEpub(buildSingleChapterBook(body), {
    settings: DARK_SETTINGS,
  });

  await expect(reader.frame.locator('html')).toHaveCSS(
    'background-color',
    'rgb(18, 24, 23)',
  );
  for (const element of await reader.frame.locator('body, p, font').all()) {
    await expect(element).toHaveCSS('color', 'rgb(216, 222, 220)');
    await expect(element).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  }
});

for (const [fontFamily, expectedStack] of [
  ['system', /^system-ui/],
  ['serif', /^reader-serif/],
  ['sans', /^"Helvetica Neue"/],
  ['dyslexic', /^reader-dyslexic/],
]) {
  test(`replaces the book's font with the ${fontFamily} font`, async ({
    reader,
  }) => {
    await reader.openEpub(
      buildSingleChapterBook(
        '<p style="font-family: cursive !important">Text</p>',
      ),
    );

    await reader.applySettings({ fontFamily });

    await expect(reader.frame.locator('p')).toHaveCSS(
      'font-family',
      expectedStack,
    );
  });
}

for (const fontFamily of ['serif', 'dyslexic']) {
  test(`loads the embedded ${fontFamily} font`, async ({ reader }) => {
    await reader.openEpub(buildBook(), { settings: { fontFamily } });

    const faces = await reader.frame.evaluate(() =>
      [...document.fonts].map(({ family, status }) => ({ family, status })),
    );

    expect(faces).toContainEqual({
      family: `reader-${fontFamily}`,
      status: 'loaded',
    });
  });
}

test("replaces the book's line height with the line spacing", async ({
  reader,
}) => {
  await reader.openEpub(
    buildSingleChapterBook('<p style="line-height: 12px !important">Text</p>'),
  );

  await reader.applySettings({ lineSpacing: 'wide' });

  await expect(reader.frame.locator('p')).toHaveCSS('line-height', '34.2px');
});

test("evaluates the book's media queries against the screen", async ({
  reader,
}) => {
  const body = `<style>@media (min-width: 600px) { p { padding-left: 200px } }</style><p>${'Long chapter. '.repeat(500)}</p>`;

  await reader.openEpub(buildSingleChapterBook(body));

  await expect(reader.frame.locator('p')).toHaveCSS('padding-left', '0px');
});

for (const style of ['margin-left: 30em', 'width: 900px']) {
  test(`fits a paragraph with ${style} to the screen`, async ({ reader }) => {
    await reader.openEpub(
      buildSingleChapterBook(`<p style="${style}">Text</p>`),
    );

    const { width } = await reader.frame.locator('p').boundingBox();

    expect(width).toBeGreaterThan(250);
    expect(width).toBeLessThan(390);
  });
}

test('keeps paragraph 50 visible through size, rotation and mode changes', async ({
  reader,
}) => {
  const { locator } = await reader.openEpub(buildBook(), {
    target: { href: 'chapter-2.xhtml#p50' },
  });

  for (const changeLayout of [
    () => reader.applySettings({ textScale: 2 }),
    () => reader.page.setViewportSize({ width: 844, height: 390 }),
    () => reader.applySettings({ textScale: 1 }),
    () => reader.applySettings({ mode: 'scroll' }),
    () => reader.applySettings({ mode: 'paged', fontFamily: 'dyslexic' }),
  ]) {
    await reader.tapScreen(0.5);
    await changeLayout();
    await reader.page.evaluate(() => new Promise(requestAnimationFrame));

    await expect.poll(() => reader.getVisibleText()).toContain('Paragraph 50');
  }
  expect(reader.position.locator).toBe(locator);
  expect(reader.listMoves()).toEqual([]);
});

test('keeps the position through a reflow after turning into the previous chapter', async ({
  reader,
}) => {
  const words = Array.from({ length: 290 }, (_, index) => `word${index}`);
  const chapters = [
    { body: `<p>${words.join(' ')}</p>` },
    { body: '<p>End</p>' },
  ];
  await reader.openEpub(buildBook({ chapters }), {
    target: { href: 'chapter-2.xhtml' },
  });
  const { excerpt } = await reader.turnPage('previous');

  await reader.capturePosition('reflow', () =>
    reader.applySettings({ textScale: 3 }),
  );

  expect(await reader.getVisibleText()).toContain(excerpt.split(' ')[0]);
});

for (const [documentName, getFrame] of [
  ['the page', reader => reader.page.mainFrame()],
  ['a chapter', reader => reader.frame],
]) {
  test(`has no WCAG violation in ${documentName}`, async ({ reader }) => {
    await reader.openEpub(buildBook(), {
      settings: {
        ...DARK_SETTINGS,
        mode: 'scroll',
        isScreenReaderEnabled: true,
      },
    });
    const frame = getFrame(reader);
    // The Content-Security-Policy would block a script element.
    await frame.evaluate(axe.source);

    const { violations } = await frame.evaluate(() =>
      window.axe.run({
        iframes: false,
        preload: false,
        runOnly: ['wcag2a', 'wcag2aa'],
      }),
    );

    expect(violations).toEqual([]);
  });
}
