import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../../support/reader/fixtures';

const { CORPUS_DIRECTORY } = process.env;
const TURN_COUNT = 3;

function listAcceptedEpubs() {
  if (!CORPUS_DIRECTORY) {
    return [];
  }
  const manifest = JSON.parse(
    readFileSync(path.join(CORPUS_DIRECTORY, 'manifest.json')),
  );
  return manifest.filter(
    ({ expected }) => expected.accepted && expected.format === 'epub3',
  );
}

for (const row of listAcceptedEpubs()) {
  test(`reads ${row.path}`, async ({ reader }) => {
    const bytes = readFileSync(path.join(CORPUS_DIRECTORY, row.path));

    await test.step('shows the first page without scripts', async () => {
      await reader.openEpub(bytes);

      const imageCount = await reader.frame
        .locator('img:visible, svg:visible')
        .count();
      expect(
        (await reader.getVisibleText()).length + imageCount,
      ).toBeGreaterThan(0);
      await expect(reader.frame.locator('script')).toHaveCount(0);
    });

    await test.step('follows the contents', async () => {
      const { contents } = reader.book;
      const entry = contents[Math.floor(contents.length / 2)];

      const { chapterId } = await reader.goTo({ href: entry.href });

      // Nested entries can share a position, and then the deepest is reported.
      expect(chapterId).toBeGreaterThanOrEqual(entry.id);
      expect(contents.find(({ id }) => id === chapterId).progress).toBe(
        entry.progress,
      );
    });

    await test.step('turns pages', async () => {
      for (
        let count = 0;
        count < TURN_COUNT && reader.position.progress < 1;
        count += 1
      ) {
        const previous = reader.position;

        const position = await reader.turnPage();

        expect(position.locator).not.toBe(previous.locator);
        expect(position.progress).toBeGreaterThanOrEqual(previous.progress);
      }
    });

    await test.step('reopens at its position', async () => {
      const { locator } = reader.position;
      const expectedText = await reader.getVisibleText();

      await reader.loadPage();
      const position = await reader.openEpub(bytes, { target: { locator } });

      expect(position.locator).toBe(locator);
      expect(await reader.getVisibleText()).toBe(expectedText);
    });

    expect(reader.listMessages('failed')).toEqual([]);
  });
}
