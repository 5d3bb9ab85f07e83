const ANDROID_MAX_TEXT_LENGTH = 4000;

/** Creates a speech engine whose utterance lasts until a control or `stop` ends it. */
export function createFakeSpeech({ state }) {
  let pendingResult = null;

  function endUtterance() {
    const result = pendingResult;
    pendingResult = null;
    state.update({ utterance: null });
    return result;
  }

  const service = {
    async speak(text, { language, rate }) {
      // The native engines would queue the text behind the current utterance.
      if (pendingResult) {
        throw new Error(
          'speak() was called during an utterance; call stop() first',
        );
      }
      if (
        state.get().platform === 'android' &&
        text.length > ANDROID_MAX_TEXT_LENGTH
      ) {
        throw new Error(
          `text.length=${text.length} exceeds ${ANDROID_MAX_TEXT_LENGTH}`,
        );
      }
      return new Promise((resolve, reject) => {
        pendingResult = { resolve, reject };
        state.update({ utterance: { text, language, rate } });
      });
    },
    stop: async () => endUtterance()?.resolve('stopped'),
  };
  const controls = {
    finishSpeech: () => endUtterance()?.resolve('finished'),
    failSpeech: () => endUtterance()?.reject(new Error('Speech engine error')),
  };

  return { service, controls };
}
