import mitt from 'mitt';

/** An event emitter whose `subscribe` returns the unsubscribe function. */
export function createEmitter() {
  const emitter = mitt();
  return {
    emit: emitter.emit,
    subscribe(type, handler) {
      emitter.on(type, handler);
      return () => emitter.off(type, handler);
    },
  };
}
