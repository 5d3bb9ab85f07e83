import { AppState } from 'react-native';

function isActive() {
  return AppState.currentState === 'active';
}

function onChange(handler) {
  const subscription = AppState.addEventListener('change', state =>
    handler(state === 'active'),
  );
  return () => subscription.remove();
}

export const appState = { isActive, onChange };
