/** Creates one event source whose `subscribe` has the signature of a service's `onX`. */
export function createEventChannel() {
  const handlers = new Set();

  return {
    hasSubscribers: () => handlers.size > 0,
    emit: event => [...handlers].forEach(handler => handler(event)),
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
