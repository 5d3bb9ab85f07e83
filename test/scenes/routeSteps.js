function createButtonStep(parent, label) {
  return { parent, open: app => app.pressButton(label) };
}

function createTabStep(label) {
  return { open: app => app.selectTab(label) };
}

/**
 * How a user reaches each route from its `parent` route. A parent with a
 * `heading` stays open between its children.
 */
export const ROUTE_STEPS = {
  Welcome: { open: app => app.waitForText('Read up on your democracy') },
  SignUp: createButtonStep('Welcome', 'Create an account'),
  SignIn: createButtonStep('Welcome', 'Sign in'),
  ResetPassword: createButtonStep('SignIn', 'Forgot your password?'),

  HomeTab: createTabStep('Home'),
  Inbox: createButtonStep('HomeTab', /^Inbox/),
  Browse: createTabStep('Browse'),
  Category: createButtonStep('Browse', /^Civil rights/),
  Book: { open: app => app.openBook('How Votes Are Counted') },
  ShelfTab: createTabStep('My Shelf'),
  EventsTab: createTabStep('Events'),
  EventDetail: { open: app => app.openEvent('A century of the ballot box') },

  ProfileTab: { ...createTabStep('Profile'), heading: 'Profile' },
  EditProfile: createButtonStep('ProfileTab', 'Edit profile'),
  Rewards: createButtonStep('ProfileTab', 'See rewards'),
  PointsHistory: createButtonStep('ProfileTab', 'Points history'),
  Redemptions: createButtonStep('ProfileTab', /^My redemptions/),
  SavedTitles: createButtonStep('ProfileTab', /^Saved for later/),
  Notebook: createButtonStep('ProfileTab', 'Notebook'),
  NotebookEntry: createButtonStep('Notebook', /^The Long Road/),
  Settings: createButtonStep('ProfileTab', 'Settings'),
  DeleteAccount: createButtonStep('Settings', 'Delete account'),
  Help: createButtonStep('ProfileTab', 'Help and privacy'),

  Admin: {
    ...createButtonStep('ProfileTab', 'Manage the library'),
    heading: 'Manage the library',
  },
  AdminTitles: createButtonStep('Admin', /^Titles/),
  AdminTitle: createButtonStep('AdminTitles', /^How Votes Are Counted/),
  AdminCategories: createButtonStep('Admin', /^Categories/),
  AdminCategory: createButtonStep('AdminCategories', /^Election law/),
  AdminEvents: createButtonStep('Admin', /^Events/),
  AdminEvent: createButtonStep('AdminEvents', /Draft$/),
  AdminRewards: createButtonStep('Admin', /^Rewards/),
  AdminReward: createButtonStep('AdminRewards', /^Canvas book bag/),
  AdminRedemptions: createButtonStep('Admin', /^Redemptions/),
};

/** Returns a scene named `<routeName>.<stateName>` for each of `routeNames`. */
export function createRouteScenes(
  stateName,
  routeNames,
  openScene = (app, routeName) => app.openRoute(routeName),
) {
  return Object.fromEntries(
    routeNames.map(routeName => [
      `${routeName}.${stateName}`,
      app => openScene(app, routeName),
    ]),
  );
}
