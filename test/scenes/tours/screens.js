import { createRouteScenes } from '../routeSteps';
import {
  addEdgeCaseText,
  ARABIC_TITLE,
  getSeededAccount,
  LONG_CATEGORY_NAME,
  LONG_EVENT_TITLE,
  LONG_TITLE,
  THAI_TITLE,
} from '../sampleData';
import { readerSheetScenes } from './reader';

const signedOutScreens = {
  name: 'signed-out screens',
  hasVariants: true,
  scenes: createRouteScenes('content', [
    'Welcome',
    'SignUp',
    'SignIn',
    'ResetPassword',
  ]),
};

const libraryScenes = {
  ...createRouteScenes('content', [
    'HomeTab',
    'Inbox',
    'EventsTab',
    'EventDetail',
    'Browse',
    'Category',
  ]),
  'Category.filters': app => app.pressButton('Filter and sort'),
  'Category.sort-sheet': app => app.pressButton(/^Sort/),
  'Browse.search-results': async app => {
    await app.openRoute('Browse');
    await app.enterQuery('ballot');
    await app.waitForText('Found inside books');
  },
  'Book.content': app => app.openRoute('Book'),
  'Book.citation-sheet': app => app.pressButton('Cite this book'),
  'ShelfTab.content': app => app.openRoute('ShelfTab'),
  'ShelfTab.queue': app => app.selectTab('Queue'),
  'ShelfTab.history': app => app.selectTab('History'),
};

const profileScenes = createRouteScenes('content', [
  'ProfileTab',
  'EditProfile',
  'Rewards',
  'PointsHistory',
  'Redemptions',
  'SavedTitles',
  'Notebook',
  'NotebookEntry',
  'Settings',
  'DeleteAccount',
  'Help',
]);

const signedInScreens = {
  name: 'signed-in screens',
  hasVariants: true,
  prepareAccount: () => getSeededAccount('Reader'),
  scenes: { ...libraryScenes, ...profileScenes, ...readerSheetScenes },
};

const edgeCaseText = {
  name: 'long, right-to-left and Thai text',
  hasVariants: true,
  prepareAccount: addEdgeCaseText,
  scenes: {
    ...createRouteScenes('long-text', [
      'HomeTab',
      'ShelfTab',
      'ProfileTab',
      'Rewards',
    ]),
    'Category.long-text': app =>
      app.openRoute('Browse', `${LONG_CATEGORY_NAME}, 3 books`),
    'EventDetail.long-text': app => app.openEvent(LONG_EVENT_TITLE),
    'Book.thai': app => app.openBook(THAI_TITLE),
    'Book.right-to-left': app => app.openBook(ARABIC_TITLE),
    'Book.long-text': app => app.openBook(LONG_TITLE),
    'Book.return-dialog': app => app.pressButton('Return'),
    'Reader.right-to-left': app => app.readBook(ARABIC_TITLE),
  },
};

export const screenTours = [signedOutScreens, signedInScreens, edgeCaseText];
