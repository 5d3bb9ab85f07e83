import Speech from '@mhpdev/react-native-speech';

// AVSpeechUtterance.rate is 0.5 at normal speed, and 1 at about four times that speed.
function convertToIosRate(rate) {
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6;
}

export function createSpeech(platform) {
  let resolveUtterance = null;

  /** @returns {Promise<'finished' | 'stopped'>} */
  function speak(text, { language, rate }) {
    let subscriptions = [];
    const outcome = new Promise((resolve, reject) => {
      // An event can arrive before Speech.speak has resolved the utterance id.
      const filterByUtterance = handler => event =>
        utteranceIdPromise.then(id => id === event.id && handler(id), reject);

      resolveUtterance = resolve;
      subscriptions = [
        Speech.onFinish(filterByUtterance(() => resolve('finished'))),
        Speech.onStopped(filterByUtterance(() => resolve('stopped'))),
        Speech.onError(
          filterByUtterance(id =>
            reject(new Error(`The speech engine failed on utterance id=${id}`)),
          ),
        ),
      ];
      const utteranceIdPromise = Speech.speak(text, {
        language: language ?? undefined,
        rate: platform === 'ios' ? convertToIosRate(rate) : rate,
        silentMode: 'ignore',
      });
      utteranceIdPromise.catch(reject);
    });
    return outcome.finally(() =>
      subscriptions.forEach(subscription => subscription.remove()),
    );
  }

  function stop() {
    // Neither platform emits onStopped unless its engine has started speaking.
    resolveUtterance?.('stopped');
    return Speech.stop();
  }

  return { speak, stop };
}
