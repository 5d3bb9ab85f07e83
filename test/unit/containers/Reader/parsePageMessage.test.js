import { parsePageMessage } from '../../../../src/containers/Reader/viewer/parsePageMessage';
import { buildPagePosition } from '../../../support/createScriptedPage';

const RANGE = { type: 'bytesRequested', requestId: 1, offset: 0, length: 10 };
const TURN = {
  type: 'positionChanged',
  reason: 'turn',
  position: buildPagePosition(),
};

it.each([{ type: 'ready' }, RANGE, TURN])('accepts $type', message => {
  expect(parsePageMessage(JSON.stringify(message))).toEqual(message);
});

it.each([null, 7, {}, { type: 'command' }, { type: 'constructor' }])(
  'rejects the unknown message %j',
  message => {
    expect(() => parsePageMessage(JSON.stringify(message))).toThrow(
      'Unknown page message',
    );
  },
);

it.each([
  ['offset', { ...RANGE, offset: -1 }],
  ['offset', { ...RANGE, offset: '0' }],
  ['length', { ...RANGE, length: 0 }],
  ['length', { ...RANGE, length: 1024 * 1024 + 1 }],
  ['reason', { ...TURN, reason: 'other' }],
  ['position', { ...TURN, position: null }],
  ['position', { ...TURN, position: buildPagePosition({ progress: 1.5 }) }],
  ['text', { type: 'footnoteOpened', text: {}, href: 'notes.xhtml' }],
])('rejects an invalid %s (case %#)', (fieldName, message) => {
  expect(() => parsePageMessage(JSON.stringify(message))).toThrow(
    `field=${fieldName}`,
  );
});
