import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

export function useViewerEvent(channel, type, handler) {
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () => channel.subscribe(type, event => handleEvent(event)),
    [channel, type],
  );
}

/** Renders the calling component whenever the selected value changes. */
export function usePosition(channel, selectValue = position => position) {
  const subscribe = useCallback(
    onChange => channel.subscribe('positionChanged', onChange),
    [channel],
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(channel.getPosition()),
  );
}

/**
 * Returns the fields of `bookOpened` once the first page is visible, and null
 * until then. Each newly mounted viewer yields a new object, so an effect that
 * depends on it sends its commands to that viewer too.
 */
export function usePublication(channel) {
  const [publication, setPublication] = useState(null);
  const bookOpenedRef = useRef(null);

  useViewerEvent(channel, 'bookOpened', event => {
    bookOpenedRef.current = event;
  });
  useViewerEvent(channel, 'positionChanged', ({ reason }) => {
    if (reason === 'open') {
      setPublication(bookOpenedRef.current);
    }
  });

  return publication;
}
