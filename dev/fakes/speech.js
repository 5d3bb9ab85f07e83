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
    speak(text, { language, rate } = {}) {
      endUtterance()?.resolve('stopped');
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
