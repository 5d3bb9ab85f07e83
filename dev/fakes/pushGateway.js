import { createEventChannel } from './eventChannel';

/** Creates a PushGateway that emits queue, due and event messages on demand. */
export function createFakePushGateway({ state, clock, notifications }) {
  const messages = createEventChannel();
  const statusChanges = createEventChannel();

  function emitPush({ type, refId, ...fields }) {
    if (!state.get().pushAccessToken) {
      throw new Error(`Cannot emit type=${type} before register() is called`);
    }
    messages.emit({
      id: crypto.randomUUID(),
      type,
      refId,
      titleId: null,
      subject: '',
      createdAt: new Date(clock.getNow()).toISOString(),
      readAt: null,
      ...fields,
    });
  }

  const service = {
    register: accessToken => state.update({ pushAccessToken: accessToken }),
    unregister: () => state.update({ pushAccessToken: null }),
    onMessage: messages.subscribe,
    onOpen: notifications.onPress,
    onStatusChange: statusChanges.subscribe,
  };

  return {
    service,
    controls: { emitPush, emitPushStatus: statusChanges.emit },
  };
}
