import {
  buildBitmap,
  buildBook,
  buildChapter,
} from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

const MIDDLE = { href: 'chapter-2.xhtml#p30' };
const CHAPTER_START = { href: 'chapter-2.xhtml' };
const CHAPTER_END = { href: 'chapter-2.xhtml#p60' };

/** Runs in the browser. Frames continue with a constant timestamp, so no animation ends by itself. */
function pauseFrameClock() {
  const requestFrame = window.requestAnimationFrame;
  window.requestAnimationFrame = callback => requestFrame(() => callback(0));
  return {
    resume() {
      window.requestAnimationFrame = requestFrame;
    },
  };
}

test.describe('paged mode', () => {
  for (const [gesture, expectedSign, performGesture] of [
    ['a swipe to the left', 1, reader => reader.swipeScreen({ deltaX: -300 })],
    ['a swipe to the right', -1, reader => reader.swipeScreen({ deltaX: 300 })],
    ['a tap on the right edge', 1, reader => reader.tapScreen(0.9)],
    ['a tap on the left edge', -1, reader => reader.tapScreen(0.1)],
    ['a tap in the right margin', 1, reader => reader.tapScreen(0.99)],
    [
      'the right arrow key',
      1,
      reader => reader.page.keyboard.press('ArrowRight'),
    ],
  ]) {
    test(`turns ${expectedSign > 0 ? 'forward' : 'back'} on ${gesture}`, async ({
      reader,
    }) => {
      const start = await reader.openEpub(buildBook(), {
        target: MIDDLE,
        settings: { isMotionReduced: false },
      });

      const position = await reader.capturePosition('turn', () =>
        performGesture(reader),
      );

      expect(Math.sign(position.progress - start.progress)).toBe(expectedSign);
      expect(await reader.getVisibleText()).toContain(position.excerpt);
    });
  }

  test('reports a centre tap and no move', async ({ reader }) => {
    await reader.openEpub(buildBook(), { target: MIDDLE });

    await reader.captureMessage({ type: 'centerTapped' }, () =>
      reader.tapScreen(0.5),
    );

    expect(reader.listMoves()).toEqual([]);
  });

  test('shows every word once between progress 0 and 1', async ({ reader }) => {
    const chapters = [buildChapter(1, 14), { body: '' }, buildChapter(2, 14)];
    await reader.openEpub(buildBook({ chapters }));

    const pageTexts = [await reader.getVisibleText()];
    while (reader.position.progress < 1) {
      await reader.turnPage();
      pageTexts.push(await reader.getVisibleText());
    }

    const bookText = chapters
      .map(chapter => chapter.body.replace(/<.+?>/g, ''))
      .join(' ');
    expect(pageTexts.join(' ').split(/\s+/)).toEqual(bookText.split(/\s+/));
  });

  test('turns back to the last page of the previous chapter', async ({
    reader,
  }) => {
    await reader.openEpub(buildBook(), { target: CHAPTER_START });

    await reader.turnPage('previous');

    await expect(
      reader.frame.getByText('Paragraph 60 of chapter 1'),
    ).toBeInViewport();
  });

  test('does not report the blank page between chapters during a swipe', async ({
    reader,
  }) => {
    await reader.openEpub(
      buildBook({ chapters: [buildChapter(1, 1), buildChapter(2)] }),
    );

    const position = await reader.capturePosition('turn', () =>
      reader.swipeScreen({ deltaX: -300 }),
    );

    expect(position.excerpt).toMatch(/^Chapter 2/);
  });

  for (const [kind, markup] of [
    [
      'an image wider than the page',
      '<img src="wide.bmp" alt="" style="display: block; min-width: 400px; break-before: column; break-after: column"/><p>End</p>',
    ],
    ['a blank last page', '<hr style="border: 0; margin: 0; height: 1600px"/>'],
  ]) {
    test(`keeps the position near ${kind}`, async ({ reader }) => {
      const chapters = [
        { body: buildChapter(1).body + markup },
        buildChapter(2),
      ];
      const book = buildBook({
        chapters,
        files: { 'wide.bmp': buildBitmap(400) },
      });
      const start = await reader.openEpub(book, {
        target: { href: 'chapter-1.xhtml#p60' },
      });

      const { locator } = await reader.turnPage();
      const position = await reader.goTo({ locator });

      expect(position.progress).toBeGreaterThanOrEqual(start.progress);
    });
  }

  test('performs every turn of a rapid sequence', async ({ reader }) => {
    await reader.openEpub(buildBook());

    await Promise.all(
      [1, 2, 3].map(() =>
        reader.sendCommand('turnPage', { direction: 'next' }),
      ),
    );

    await expect.poll(() => reader.listMoves()).toHaveLength(3);
  });

  test('turns two pages when a swipe starts during the animation of the last', async ({
    reader,
  }) => {
    await reader.openEpub(buildBook());
    await reader.turnPage();
    const expectedPosition = await reader.turnPage();
    await reader.goTo({ progress: 0 });
    await reader.applySettings({ isMotionReduced: false });
    const frameClock = await reader.page.evaluateHandle(pauseFrameClock);

    await reader.swipeScreen({ deltaX: -300 });
    await reader.page.evaluate(() => new Promise(requestAnimationFrame));
    await reader.swipeScreen({ deltaX: -300 });
    await frameClock.evaluate(clock => clock.resume());

    await expect
      .poll(() => reader.position.locator)
      .toBe(expectedPosition.locator);
  });

  test('stays on the first page when turning back', async ({ reader }) => {
    await reader.openEpub(buildBook());

    await reader.sendCommand('turnPage', { direction: 'previous' });
    const position = await reader.turnPage('next');

    expect(position.progress).toBeGreaterThan(0);
  });
});

test.describe('scroll mode', () => {
  const settings = { mode: 'scroll' };

  test('reports the position after the first scroll', async ({ reader }) => {
    await reader.openEpub(buildBook(), { settings });

    const position = await reader.capturePosition('turn', () =>
      reader.page.mouse.wheel(0, 1000),
    );

    expect(position.progress).toBeGreaterThan(0);
    expect(await reader.getVisibleText()).toContain(position.excerpt);
  });

  for (const [limit, target, deltaY, expectedLabel] of [
    ['end', CHAPTER_END, -200, 'Chapter 3'],
    ['start', CHAPTER_START, 200, 'Chapter 1'],
  ]) {
    test(`continues when dragged past the ${limit} of a chapter`, async ({
      reader,
    }) => {
      await reader.openEpub(buildBook(), { settings, target });

      const position = await reader.capturePosition('turn', () =>
        reader.swipeScreen({ deltaY }),
      );

      expect(position.chapterLabel).toBe(expectedLabel);
    });
  }

  test('continues from the button at the end of a chapter', async ({
    reader,
  }) => {
    await reader.openEpub(buildBook(), { settings, target: CHAPTER_END });

    const position = await reader.capturePosition('turn', () =>
      reader.frame.getByRole('button', { name: 'Next chapter' }).tap(),
    );

    expect(position.chapterLabel).toBe('Chapter 3');
  });

  test('reaches progress 1 only at the end of the last chapter', async ({
    reader,
  }) => {
    const start = await reader.openEpub(buildBook(), {
      settings,
      target: { href: 'chapter-3.xhtml#p50' },
    });

    const end = await reader.capturePosition('turn', () =>
      reader.page.mouse.wheel(0, 2000),
    );

    expect(start.progress).toBeLessThan(1);
    expect(end.progress).toBe(1);
  });
});
