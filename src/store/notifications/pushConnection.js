/** Registers the account with the PushGateway; returns the functions that disconnect it. */
export function connectPushGateway({
  services,
  events,
  tasks,
  tokenManager,
  delivery,
}) {
  const { pushGateway } = services;
  let isActive = true;
  // Allows one token refresh per outage, in case the server refuses fresh tokens too.
  let canRefreshToken = true;

  function registerToken() {
    const tokens = tokenManager.getTokens();
    if (isActive && tokens) {
      pushGateway.register(tokens.accessToken);
    }
  }

  async function handleStatus(status) {
    if (status === 'connected') {
      canRefreshToken = true;
      await delivery.deliverMissed();
    } else if (status === 'unauthorized' && canRefreshToken) {
      await tokenManager.refreshTokens();
      canRefreshToken = false;
      registerToken();
    }
  }

  function handleResume() {
    canRefreshToken = true;
    registerToken();
  }

  function disconnect() {
    isActive = false;
    pushGateway.unregister();
  }

  const subscriptions = [
    pushGateway.onMessage(delivery.deliverPush),
    pushGateway.onStatusChange(status => tasks.run(() => handleStatus(status))),
    events.subscribe('resume', handleResume),
  ];
  registerToken();
  return [...subscriptions, disconnect];
}
