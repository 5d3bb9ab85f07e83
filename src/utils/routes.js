// A route is the argument list of `navigation.navigate`.

const LINK_PATTERN =
  /^civicshelf:\/\/(books|events)\/([0-9a-f-]{36})\/?([?#].*)?$/i;

export function getTabRoute(tabName, params) {
  return ['MainTabs', { screen: tabName, params }, { pop: true }];
}

export function getShelfRoute(segment) {
  return getTabRoute('ShelfTab', { segment });
}

export function getBrowseRoute() {
  return getTabRoute('BrowseTab', { screen: 'Browse', pop: true });
}

/** Without a `categoryId` the screen lists every book. */
export function getCategoryRoute(params) {
  return getTabRoute('BrowseTab', {
    screen: 'Category',
    initial: false,
    params,
  });
}

export function getNotificationRoute({ type, refId, titleId }) {
  switch (type) {
    case 'queue':
    case 'hold_lapsed':
      return ['Book', { titleId }];
    case 'due':
      return getShelfRoute('loans');
    case 'event':
      return ['EventDetail', { eventId: refId }];
    case 'redemption':
      return ['Redemptions'];
    case 'hold_cancelled':
      return getShelfRoute('queue');
    default:
      return ['Inbox'];
  }
}

/** Returns null for a URL that names no screen. */
export function getLinkRoute(url) {
  const match = LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const id = match[2].toLowerCase();
  return match[1].toLowerCase() === 'books'
    ? ['Book', { titleId: id }]
    : ['EventDetail', { eventId: id }];
}
