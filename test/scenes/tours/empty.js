import { createRouteScenes } from '../routeSteps';
import { newRowScenes } from './admin';

async function openEmptyCategory(app) {
  await app.library.createCategory({ name: 'Civil rights' });
  await app.device.relaunch();
  await app.openRoute('Category');
}

const newReader = {
  name: 'a reader in an empty library',
  isSeeded: false,
  prepareAccount: library => library.createReader(),
  scenes: {
    ...createRouteScenes('empty', [
      'HomeTab',
      'Inbox',
      'Browse',
      'EventsTab',
      'ProfileTab',
      'Rewards',
      'PointsHistory',
      'Redemptions',
      'SavedTitles',
      'Notebook',
      'ShelfTab',
    ]),
    'ShelfTab.empty-queue': app => app.selectTab('Queue'),
    'ShelfTab.empty-history': app => app.selectTab('History'),
    'Category.empty': openEmptyCategory,
  },
};

const newLibrarian = {
  name: 'a librarian in an empty library',
  isSeeded: false,
  prepareAccount: library => library.createLibrarian(),
  scenes: {
    'HomeTab.empty-for-librarian': app => app.openRoute('HomeTab'),
    ...createRouteScenes('empty', [
      'Admin',
      'AdminTitles',
      'AdminCategories',
      'AdminEvents',
      'AdminRewards',
      'AdminRedemptions',
    ]),
    'Category.empty-for-librarian': openEmptyCategory,
    ...newRowScenes,
  },
};

export const emptyTours = [newReader, newLibrarian];
