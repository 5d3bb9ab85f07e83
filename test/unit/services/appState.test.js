import { AppState } from 'react-native';

import { appState } from '../../../src/services/appState';

describe.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in state %s', (state, expected) => {
  it(`returns ${expected} from isActive`, () => {
    AppState.currentState = state;

    expect(appState.isActive()).toBe(expected);
  });

  it(`passes ${expected} to the change handler`, () => {
    const handler = jest.fn();
    appState.onChange(handler);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(handler).toHaveBeenCalledWith(expected);
  });
});
