import { createEmitter } from '../../../utils/emitter';

/**
 * Connects the Reader's controls to the mounted viewer. Commands and events
 * are the messages of docs/reader-protocol.md, and the PDF viewer implements
 * the subset that applies to it. The position is held here, outside React
 * state, so that a page turn renders only the components that display it.
 */
export function createViewerChannel() {
  const { emit, subscribe } = createEmitter();
  let position = null;

  subscribe('positionChanged', event => {
    position = event.position;
  });

  return {
    sendCommand: (type, fields) => emit('command', { type, ...fields }),
    emitEvent: emit,
    subscribe,
    getPosition: () => position,
  };
}
