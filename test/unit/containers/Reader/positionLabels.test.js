import { describePosition } from '../../../../src/containers/Reader/positionLabels';
import { createI18n } from '../../../../src/i18n';
import { buildPagePosition } from '../../../support/createScriptedPage';

const t = createI18n().getFixedT('en', 'reader');

it.each([
  [{}, 'Chapter 1, Page 1, 0% read, 6 min left in chapter'],
  [
    { pageLabel: null, minutesLeft: 0 },
    'Chapter 1, 0% read, Under 1 min left in chapter',
  ],
  [{ chapterLabel: null, pageLabel: null, minutesLeft: null }, '0% read'],
])('describes the position %j', (fields, expectedText) => {
  expect(describePosition(t, buildPagePosition(fields))).toBe(expectedText);
});
