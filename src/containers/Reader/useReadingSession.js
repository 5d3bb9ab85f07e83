import { useState } from 'react';

import { useServices } from '../../ServicesContext';
import { usePositionSaving } from './navigation/usePositionSaving';
import { useTextSettings } from './settings/useTextSettings';
import { createViewerChannel } from './viewer/createViewerChannel';
import { usePublication } from './viewer/viewerHooks';

/** Holds the state that the viewer, the toolbars and the sheets share. */
export function useReadingSession({
  title,
  book,
  readingState,
  passage,
  isScreenReaderEnabled,
}) {
  const { platform } = useServices();
  const [channel] = useState(createViewerChannel);
  const [zoom, setZoom] = useState(100);
  const [isTextViewChosen, setIsTextViewChosen] = useState(null);
  const [isListening, setIsListening] = useState(false);
  const [speechRate, setSpeechRate] = useState(1);

  const { locator, progress, ...storedSettings } = readingState;
  const storedPosition = locator === null ? null : { locator, progress };
  const publication = usePublication(channel);
  const getResumeTarget = usePositionSaving({
    channel,
    titleId: title.id,
    initialTarget: passage ?? storedPosition,
  });
  const { settings, updateSettings } = useTextSettings({
    titleId: title.id,
    storedSettings,
    isScreenReaderEnabled,
  });

  const isPdf = book.format === 'pdf';
  const isScan = isPdf && !title.hasText;
  const isTextView =
    isPdf && !isScan && (isTextViewChosen ?? isScreenReaderEnabled);

  // The PDF view has no text to read aloud.
  function setIsTextView(isChosen) {
    setIsTextViewChosen(isChosen);
    if (!isChosen) {
      setIsListening(false);
    }
  }

  function startListening() {
    setIsTextView(true);
    setIsListening(true);
  }

  return {
    title,
    book,
    channel,
    publication,
    getResumeTarget,
    storedPosition,
    isOpenedAtPassage: Boolean(passage),
    settings,
    updateSettings,
    isPdf,
    isScan,
    isTextView,
    isPdfPageView: isPdf && !isTextView,
    setIsTextView,
    zoom,
    setZoom,
    isListening,
    startListening,
    stopListening: () => setIsListening(false),
    speechRate,
    setSpeechRate,
    isScreenReaderEnabled,
    isAnnotationEnabled: platform === 'ios',
  };
}
