import { useEffect } from 'react';

import Section from './Section';
import { useDeviceState } from './useDeviceState';

const SPEECH_MS_PER_CHARACTER = 60;

function getDataUrl({ mimeType, text }) {
  return `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
}

/** Shows the latest request of each kind that the app made to the operating system. */
export default function SystemActivity({ device }) {
  const state = useDeviceState(device);
  const { utterance } = state;
  const savedFile = state.savedFiles.at(-1);

  useEffect(() => {
    if (!utterance) {
      return undefined;
    }
    const durationMs =
      (utterance.text.length * SPEECH_MS_PER_CHARACTER) / utterance.rate;
    const timer = setTimeout(device.controls.finishSpeech, durationMs);
    return () => clearTimeout(timer);
  }, [device, utterance]);

  const entries = Object.entries({
    Speaking: utterance?.text,
    Announced: state.announcements.at(-1),
    Shared: state.sharedTexts.at(-1)?.message,
    Opened: state.openedUrls.at(-1),
    'Added to the calendar': state.calendarEvents.at(-1)?.title,
    Saved: savedFile && (
      <a href={getDataUrl(savedFile)} download={savedFile.fileName}>
        {savedFile.fileName}
      </a>
    ),
  }).filter(([, value]) => value);

  return (
    <Section title="System activity" isOpen={entries.length > 0}>
      {entries.length === 0 && (
        <small>
          Speech, announcements, shared text and saved files appear here.
        </small>
      )}
      {entries.map(([label, value]) => (
        <div key={label} className="activity">
          <small>{label}</small>
          {value}
        </div>
      ))}
    </Section>
  );
}
