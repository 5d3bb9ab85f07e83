import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../../../components/useToast';
import { useServices } from '../../../ServicesContext';
import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';

/**
 * Reads aloud while mounted. The viewer selects and marks one sentence, the
 * speech engine speaks it, and the viewer is then asked for the next.
 */
export function useNarration({ rate, onFinish }) {
  const { speech, device } = useServices();
  const { showError } = useToast();
  const { title, channel, publication } = useReader();
  const [isPlaying, setIsPlaying] = useState(true);
  const [sentence, setSentence] = useState(null);

  function selectSentence(direction) {
    setSentence(null);
    channel.sendCommand('selectSentence', { direction });
  }

  useViewerEvent(channel, 'sentenceSelected', event =>
    event.sentence ? setSentence(event.sentence) : onFinish(),
  );
  useViewerEvent(channel, 'positionChanged', ({ reason }) => {
    if (reason === 'jump' && isPlaying) {
      selectSentence('current');
    }
  });

  useEffect(() => {
    channel.sendCommand('selectSentence', { direction: 'current' });
    return () => channel.sendCommand('clearSentence');
  }, [channel, publication]);

  const handleOutcome = useEffectEvent(outcome => {
    if (outcome === 'finished') {
      selectSentence('next');
      return;
    }
    // The system stopped the engine, for a phone call for example, or it failed.
    setIsPlaying(false);
    if (outcome === 'failed') {
      showError({ code: 'speech_failed' });
    }
  });

  useEffect(() => {
    if (!isPlaying || sentence === null) {
      return undefined;
    }
    let isSpeaking = true;
    const language = sentence.language ?? title.language;
    speech
      .speak(sentence.text, { language, rate })
      .catch(() => 'failed')
      .then(outcome => {
        if (isSpeaking) {
          isSpeaking = false;
          handleOutcome(outcome);
        }
      });
    return () => {
      if (isSpeaking) {
        isSpeaking = false;
        speech.stop();
      }
    };
  }, [speech, isPlaying, sentence, rate, title.language]);

  // A locked screen suspends the web view, which supplies the sentences.
  useEffect(() => {
    device.setScreenAwake(isPlaying);
    return () => device.setScreenAwake(false);
  }, [device, isPlaying]);

  function togglePlayback() {
    setIsPlaying(!isPlaying);
    if (!isPlaying) {
      selectSentence('current');
    }
  }

  return { isPlaying, togglePlayback, selectSentence };
}
