import {
  buildBitmap,
  buildBook,
  buildSingleChapterBook,
  listNumbers,
} from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

function repeatParagraph(text) {
  return listNumbers(80)
    .map(number => `<p id="p${number}">${number} ${text}</p>`)
    .join('');
}

function buildFormula(content) {
  return `<math xmlns="http://www.w3.org/1998/Math/MathML" display="block">${content}</math>`;
}

const ARABIC_BOOK = buildSingleChapterBook(
  repeatParagraph('تُفرز الأصوات علنًا ويمكن لأي شخص مراجعة النتيجة.'),
  { language: 'ar' },
);
const VERTICAL_BOOK = buildSingleChapterBook(
  `<style>html { -epub-writing-mode: vertical-rl }</style>${repeatParagraph('開票は公開で行われ、だれでも結果を確かめられます。')}`,
  { language: 'ja', direction: 'rtl' },
);
const FIXED_BOOK = buildBook({
  isFixedLayout: true,
  chapters: listNumbers(5).map(number => ({
    head: '<meta name="viewport" content="width=600, height=800"/>',
    body: `<p>Poster ${number}</p>`,
  })),
});

for (const [kind, book] of [
  ['right-to-left', ARABIC_BOOK],
  ['vertical', VERTICAL_BOOK],
]) {
  test(`turns a ${kind} book forward from the left edge`, async ({
    reader,
  }) => {
    await reader.openEpub(book);

    const position = await reader.capturePosition('turn', () =>
      reader.tapScreen(0.1),
    );

    expect(position.progress).toBeGreaterThan(0);
  });

  for (const mode of ['paged', 'scroll']) {
    test(`opens a ${kind} book at a paragraph in ${mode} mode`, async ({
      reader,
    }) => {
      await reader.openEpub(book, {
        settings: { mode },
        target: { href: 'chapter-1.xhtml#p50' },
      });

      await expect(reader.frame.locator('#p50')).toBeInViewport();
    });
  }
}

test('turns a right-to-left book forward on a swipe to the right', async ({
  reader,
}) => {
  await reader.openEpub(ARABIC_BOOK);

  const position = await reader.capturePosition('turn', () =>
    reader.swipeScreen({ deltaX: 300 }),
  );

  expect(position.progress).toBeGreaterThan(0);
});

for (const [kind, book, expected] of [
  ['horizontal', ARABIC_BOOK, false],
  ['vertical', VERTICAL_BOOK, true],
  ['fixed-layout', FIXED_BOOK, true],
]) {
  test(`reports needsSwipeGesture=${expected} for a ${kind} book`, async ({
    reader,
  }) => {
    const position = await reader.openEpub(book);

    expect(position.needsSwipeGesture).toBe(expected);
  });
}

test('turns through each page of a fixed layout up to progress 1', async ({
  reader,
}) => {
  const excerpts = [(await reader.openEpub(FIXED_BOOK)).excerpt];

  while (reader.position.progress < 1) {
    excerpts.push((await reader.turnPage('right')).excerpt);
  }

  expect(excerpts).toEqual(listNumbers(5).map(number => `Poster ${number}`));
});

test('jumps to the other page of a fixed-layout spread', async ({ reader }) => {
  await reader.openEpub(FIXED_BOOK, { target: { href: 'chapter-2.xhtml' } });

  const position = await reader.turnChapter('next');

  expect(position.excerpt).toBe('Poster 3');
  expect(await reader.getVisibleText()).toBe('Poster 3');
});

test('shows a fixed-layout spread in landscape', async ({ reader }) => {
  await reader.page.setViewportSize({ width: 844, height: 390 });

  await reader.openEpub(FIXED_BOOK, { target: { href: 'chapter-2.xhtml' } });

  expect(await reader.getVisibleText()).toBe('Poster 2 Poster 3');
});

test('fits an image in the spine to the screen', async ({ reader }) => {
  const chapters = [{ path: 'page.bmp', content: buildBitmap(40_000) }];

  await reader.openEpub(buildBook({ isFixedLayout: true, chapters }));

  expect(await reader.frame.locator('img').boundingBox()).toMatchObject({
    x: 0,
    width: expect.closeTo(390),
  });
});

test('shows the brackets and separators of MathML fences', async ({
  reader,
}) => {
  await reader.openEpub(
    buildSingleChapterBook(
      buildFormula('<mi>f</mi><mfenced><mi>x</mi><mi>y</mi></mfenced>'),
    ),
  );

  expect(await reader.getVisibleText()).toBe('f ( x , y )');
});

for (const [selector, markup] of [
  ['math', buildFormula('<mn>100</mn><mo>+</mo>'.repeat(30))],
  ['table', `<table><tr>${'<td>Constituency</td>'.repeat(10)}</tr></table>`],
]) {
  test(`scrolls a wide ${selector} element within its page`, async ({
    reader,
  }) => {
    await reader.openEpub(buildSingleChapterBook(markup));

    const { x, width } = await reader.frame.locator(selector).boundingBox();

    expect(x + width).toBeLessThan(390);
    await expect(reader.frame.locator(selector)).toHaveCSS(
      'overflow-x',
      'auto',
    );
  });
}

test('leaves drags to a zoomed fixed-layout page', async ({ reader }) => {
  await reader.openEpub(FIXED_BOOK);
  const session = await reader.page.context().newCDPSession(reader.page);

  const position = await reader.capturePosition('reflow', () =>
    session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 2 }),
  );

  expect(position.needsSwipeGesture).toBe(false);
});
