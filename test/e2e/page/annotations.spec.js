import { buildBook, buildChapter } from '../../support/reader/bookContent.mjs';
import { expect, test } from '../../support/reader/fixtures';

const BOOK = buildBook({
  chapters: [
    { body: '<h1>Trust</h1><p>A result <em>earns trust</em> in public.</p>' },
    buildChapter(2),
  ],
});
const ANNOTATION = {
  id: 'annotation-1',
  locatorRange: 'epubcfi(/6/2!/4/4/2,/1:0,/1:11)',
  quote: 'earns trust',
  colour: 'green',
  hasNote: false,
};

function setAnnotations(reader, ...annotations) {
  return reader.sendCommand('setAnnotations', { annotations });
}

test('draws a highlight in its colour', async ({ reader }) => {
  await reader.openEpub(BOOK);

  await setAnnotations(reader, ANNOTATION);

  expect(await reader.listMarks()).toEqual([
    { color: '#93D6A4', text: 'earns trust' },
  ]);
});

test('highlights a selection across a heading and a paragraph', async ({
  reader,
}) => {
  await reader.openEpub(BOOK);

  const selection = await reader.selectText('h1', 'em');
  await setAnnotations(reader, { ...ANNOTATION, ...selection });

  expect(selection.quote).toBe('Trust\nA result earns trust');
  expect(await reader.listMarkedTexts()).toEqual([
    'Trust',
    'A result earns trust',
  ]);
});

for (const [cause, endSelection] of [
  ['clearSelection', reader => reader.sendCommand('clearSelection')],
  ['a tap on the edge', reader => reader.tapScreen(0.9)],
]) {
  test(`ends the selection on ${cause} and does nothing else`, async ({
    reader,
  }) => {
    await reader.openEpub(BOOK);
    await reader.selectText('em');

    const message = await reader.captureMessage({}, () => endSelection(reader));

    expect(message).toEqual({ type: 'selectionChanged', selection: null });
  });
}

test('underlines a highlight that has a note', async ({ reader }) => {
  await reader.openEpub(BOOK);

  await setAnnotations(reader, { ...ANNOTATION, hasNote: true });

  expect(await reader.listMarkedTexts()).toEqual([
    'earns trust',
    'earns trust',
  ]);
});

test('removes a deleted highlight', async ({ reader }) => {
  await reader.openEpub(BOOK);
  await setAnnotations(reader, ANNOTATION);

  await setAnnotations(reader);

  expect(await reader.listMarks()).toEqual([]);
});

test('draws a highlight when its chapter opens', async ({ reader }) => {
  await reader.openEpub(BOOK, { target: { progress: 0.5 } });
  await setAnnotations(reader, ANNOTATION);

  await reader.goTo({ locator: ANNOTATION.locatorRange });

  expect(await reader.listMarkedTexts()).toEqual(['earns trust']);
});

test('moves a highlight with its text on reflow', async ({ reader }) => {
  await reader.openEpub(BOOK);
  await setAnnotations(reader, ANNOTATION);

  await reader.applySettings({ textScale: 1.5 });

  await expect.poll(() => reader.listMarkedTexts()).toEqual(['earns trust']);
});

test('reports a tap on a highlight', async ({ reader }) => {
  await reader.openEpub(BOOK);
  await setAnnotations(reader, ANNOTATION);

  const message = await reader.captureMessage({}, () =>
    reader.frame.locator('em').tap(),
  );

  expect(message).toEqual({ type: 'annotationTapped', id: ANNOTATION.id });
});

for (const [cause, changes] of [
  ['chapter is gone', { locatorRange: 'epubcfi(/6/40!/4/4/2,/1:0,/1:11)' }],
  ['text has changed', { quote: 'loses trust' }],
]) {
  test(`draws nothing for a highlight whose ${cause}`, async ({ reader }) => {
    await reader.openEpub(BOOK);

    await setAnnotations(reader, { ...ANNOTATION, ...changes });

    expect(await reader.listMarks()).toEqual([]);
    expect(reader.listMessages('failed')).toEqual([]);
  });
}

test.describe('with annotations disabled', () => {
  test.beforeEach(({ reader }) =>
    reader.openEpub(BOOK, { settings: { isAnnotationEnabled: false } }),
  );

  test('draws no highlight', async ({ reader }) => {
    await setAnnotations(reader, ANNOTATION);

    expect(await reader.listMarks()).toEqual([]);
  });

  test('lets no text be selected', async ({ reader }) => {
    await reader.frame.locator('em').dblclick();

    expect(await reader.frame.evaluate(() => getSelection().toString())).toBe(
      '',
    );
  });
});
