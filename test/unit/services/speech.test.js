import Speech from '@mhpdev/react-native-speech';

import { createSpeech } from '../../../src/services/speech';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  onFinish: jest.fn(),
  onStopped: jest.fn(),
  onError: jest.fn(),
}));

const EVENT_NAMES = ['onFinish', 'onStopped', 'onError'];
const UTTERANCE_ID = 'utterance-1';
const OPTIONS = { language: 'en', rate: 1 };
const subscription = { remove: jest.fn() };

function emitEvent(eventName, id = UTTERANCE_ID) {
  const [listener] = Speech[eventName].mock.lastCall;
  listener({ id });
}

beforeEach(() => {
  jest.resetAllMocks();
  Speech.speak.mockResolvedValue(UTTERANCE_ID);
  EVENT_NAMES.forEach(eventName =>
    Speech[eventName].mockReturnValue(subscription),
  );
});

it.each([
  ['finished', 'onFinish'],
  ['stopped', 'onStopped'],
])('resolves %s after %s', async (expected, eventName) => {
  const outcome = createSpeech('ios').speak('Text.', OPTIONS);

  emitEvent(eventName);

  expect(await outcome).toBe(expected);
});

it('rejects after an engine error', async () => {
  const outcome = createSpeech('android').speak('Text.', OPTIONS);

  emitEvent('onError');

  await expect(outcome).rejects.toThrow(`id=${UTTERANCE_ID}`);
});

it('rejects when the engine refuses the utterance', async () => {
  Speech.speak.mockRejectedValue(new Error('Failed to initialize TTS engine'));

  await expect(createSpeech('android').speak('Text.', OPTIONS)).rejects.toThrow(
    'TTS engine',
  );
});

it('ignores an event of an earlier utterance', async () => {
  const outcome = createSpeech('ios').speak('Text.', OPTIONS);

  emitEvent('onStopped', 'utterance-0');
  emitEvent('onFinish');

  expect(await outcome).toBe('finished');
});

it('resolves stopped when stop causes no native event', async () => {
  const speech = createSpeech('android');
  const outcome = speech.speak('Text.', OPTIONS);

  await speech.stop();

  expect(await outcome).toBe('stopped');
});

it('removes its listeners when the utterance ends', async () => {
  const outcome = createSpeech('ios').speak('Text.', OPTIONS);

  emitEvent('onFinish');
  await outcome;

  expect(subscription.remove).toHaveBeenCalledTimes(EVENT_NAMES.length);
});

it.each([
  ['android', 1, 1],
  ['android', 1.75, 1.75],
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 1.75, 0.625],
])('on %s converts rate %d to %d', (platform, rate, expected) => {
  createSpeech(platform).speak('Text.', { language: 'en', rate });

  expect(Speech.speak).toHaveBeenCalledWith('Text.', {
    language: 'en',
    rate: expected,
    silentMode: 'ignore',
  });
});
