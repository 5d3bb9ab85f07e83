import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/appActions';
import { expectLastCommand, renderReader } from '../../support/renderReader';

const SENTENCE = { text: 'Cada voto cuenta.', language: 'es' };

function expectDeviceState(device, expectedState) {
  return waitFor(() => expect(device.getState()).toMatchObject(expectedState));
}

async function startListening() {
  const { device, page } = await renderReader();
  await pressButton('Listen');
  await expectLastCommand(page, 'selectSentence', { direction: 'current' });
  page.sendMessage({ type: 'sentenceSelected', sentence: SENTENCE });
  await expectDeviceState(device, { utterance: SENTENCE, isScreenAwake: true });
  return { device, page };
}

it('asks for the next sentence when one has been spoken', async () => {
  const { device, page } = await startListening();

  device.finishSpeech();

  await expectLastCommand(page, 'selectSentence', { direction: 'next' });
});

it('skips back a sentence', async () => {
  const { page } = await startListening();

  await pressButton('Previous sentence');

  await expectLastCommand(page, 'selectSentence', { direction: 'previous' });
});

it('repeats the sentence at a new speed', async () => {
  const { device } = await startListening();

  await pressButton('Speed 1×');

  await expectDeviceState(device, { utterance: { ...SENTENCE, rate: 1.25 } });
});

it.each(['Pause', 'Back'])(
  'stops speaking and lets the screen lock on %s',
  async buttonName => {
    const { device } = await startListening();

    await pressButton(buttonName);

    await expectDeviceState(device, { utterance: null, isScreenAwake: false });
  },
);

it('explains a failure of the speech engine', async () => {
  const { device } = await startListening();

  device.failSpeech();

  expect(
    await screen.findByText(/^This phone could not read aloud/),
  ).toBeOnTheScreen();
});

it('returns to the toolbar at the end of the book', async () => {
  const { page } = await startListening();

  page.sendMessage({ type: 'sentenceSelected', sentence: null });

  expect(
    await screen.findByRole('button', { name: 'Listen' }),
  ).toBeOnTheScreen();
});
