import { BackHandler } from 'react-native';

/** Implements BackHandler, which react-native-web lacks, and returns a function that presses Back. */
export function installBackButton() {
  const handlers = new Set();

  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };

  return () => [...handlers].reverse().some(handler => handler());
}
