import { createRouteScenes, ROUTE_STEPS } from '../routeSteps';
import { getSeededAccount } from '../sampleData';

// These can be reached when no request has succeeded since sign-in.
const DIRECT_ROUTES = [
  'Inbox',
  'Browse',
  'Book',
  'ShelfTab',
  'EventsTab',
  'EventDetail',
  'Rewards',
  'PointsHistory',
  'Redemptions',
  'SavedTitles',
  'Admin',
];
// These open from a parent that has loaded. An editor starts from its list's row.
const NESTED_ROUTES = [
  'AdminTitles',
  'AdminCategories',
  'AdminEvents',
  'AdminRewards',
  'AdminRedemptions',
  'Category',
];

/** Returns the tours in which `handleRequest` answers for the server. */
function createInterceptedTours(stateName, handleRequest) {
  async function openHome(app) {
    await app.interceptRequests(handleRequest);
    await app.signIn(getSeededAccount('Librarian'));
    await app.getControl('tab', 'Home').waitFor();
  }

  async function openNestedRoute(app, routeName) {
    await app.restoreRequests();
    await app.openParentRoute(routeName);
    await app.waitUntilRendered({ isLoading: false });
    await app.interceptRequests(handleRequest);
    await ROUTE_STEPS[routeName].open(app);
  }

  return [
    {
      name: `${stateName} with nothing cached`,
      scenes: {
        [`HomeTab.${stateName}`]: openHome,
        ...createRouteScenes(stateName, DIRECT_ROUTES),
      },
    },
    {
      name: `${stateName} in nested screens`,
      prepareAccount: () => getSeededAccount('Librarian'),
      scenes: createRouteScenes(stateName, NESTED_ROUTES, openNestedRoute),
    },
  ];
}

async function openAndDisconnect(app, routeName) {
  await app.device.setState({ isConnected: true });
  await app.openRoute(routeName);
  await app.waitUntilRendered({ isLoading: false });
  await app.device.setState({ isConnected: false });
}

const offlineReader = {
  name: 'a reader offline',
  prepareAccount: () => getSeededAccount('Reader'),
  scenes: {
    ...createRouteScenes(
      'offline',
      [
        'HomeTab',
        'Inbox',
        'Browse',
        'Category',
        'Book',
        'ShelfTab',
        'EventsTab',
        'EventDetail',
        'ProfileTab',
        'EditProfile',
        'Rewards',
        'Redemptions',
        'SavedTitles',
        'Notebook',
        'NotebookEntry',
        'Help',
        'Settings',
        'DeleteAccount',
      ],
      openAndDisconnect,
    ),
    'Book.offline-on-loan': app => app.openBook('Your First Vote'),
    'Reader.waiting-for-connection': async app => {
      await app.pressButton('Read');
      await app.waitForText('Waiting for a connection');
    },
    'PointsHistory.offline-uncached': app => app.openRoute('PointsHistory'),
  },
};

const offlineLibrarian = {
  name: 'a librarian offline',
  prepareAccount: () => getSeededAccount('Librarian'),
  scenes: createRouteScenes(
    'offline',
    Object.keys(ROUTE_STEPS).filter(name => name.startsWith('Admin')),
    openAndDisconnect,
  ),
};

export const networkTours = [
  ...createInterceptedTours('loading', () => {}),
  ...createInterceptedTours('error', route => route.fulfill({ status: 500 })),
  offlineReader,
  offlineLibrarian,
];
