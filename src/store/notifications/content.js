// A channel's id is also the name of its toggle in `user.pushEnabled`.
const CHANNEL_BY_TYPE = {
  queue: 'queue',
  hold_lapsed: 'queue',
  hold_cancelled: 'queue',
  due: 'due',
  event: 'events',
  redemption: 'rewards',
};

/** Rewards have no toggle. A type from a newer server has no text, so it is not shown. */
export function isTypeEnabled(user, type) {
  const channelId = CHANNEL_BY_TYPE[type];
  return channelId !== undefined && user.pushEnabled[channelId] !== false;
}

export function buildContent(
  t,
  { id, type, refId, titleId, subject, textKey = type },
) {
  const channelId = CHANNEL_BY_TYPE[type];
  return {
    id,
    channel: { id: channelId, name: t(`notifications:channels.${channelId}`) },
    title: t(`notifications:${textKey}.title`),
    body: t(`notifications:${textKey}.body`, { subject }),
    // notifee accepts only strings in `data`.
    data: { type, refId, ...(titleId && { titleId }) },
  };
}
