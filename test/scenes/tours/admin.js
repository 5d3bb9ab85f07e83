import { buildSampleEpub } from '../../support/sampleBooks';
import { createRouteScenes } from '../routeSteps';
import { getSeededAccount } from '../sampleData';

const DAMAGED_FILE = {
  name: 'damaged.pdf',
  type: 'application/pdf',
  bytes: '%PDF-1.7',
};

const adminScreens = {
  name: 'librarian screens',
  hasVariants: true,
  prepareAccount: () => getSeededAccount('Librarian'),
  scenes: createRouteScenes('content', [
    'Admin',
    'AdminTitles',
    'AdminTitle',
    'AdminCategories',
    'AdminCategory',
    'AdminEvents',
    'AdminEvent',
    'AdminRewards',
    'AdminReward',
    'AdminRedemptions',
  ]),
};

const adminDialogs = {
  name: 'librarian sheets and dialogs on Android',
  prepareAccount: () => getSeededAccount('Librarian'),
  deviceState: { platform: 'android' },
  scenes: {
    'ProfileTab.librarian': app => app.openRoute('ProfileTab'),
    'Admin.daily-loans-sheet': app => app.openRoute('Admin', /^Loans per day/),
    'Admin.report-sheet': app => app.pressButtons('Close', 'Monthly report'),
    'AdminRedemptions.fulfil-dialog': app =>
      app.openRoute('AdminRedemptions', /^Fulfil,/),
    'AdminRedemptions.reject-dialog': app =>
      app.pressButtons('Cancel', /^Reject,/),
    'AdminRedemptions.fulfilled': async app => {
      await app.pressButton('Cancel');
      await app.selectTab('Fulfilled');
    },
    'AdminEvent.publish-dialog': app => app.openRoute('AdminEvent', 'Publish'),
    'AdminEvent.delete-dialog': app =>
      app.pressButtons('Cancel', 'Delete event'),
    'AdminEvent.remove-image-dialog': app =>
      app.pressButtons('Cancel', 'Back', /^A century/, 'Remove image'),
    'AdminTitle.category-sheet': app =>
      app.openRoute('AdminTitle', /^Category/),
    'AdminTitle.replace-file-dialog': app =>
      app.pressButtons('Close', 'Replace file'),
    'AdminTitle.language-sheet': app => app.pressButtons('Cancel', /^Language/),
    'AdminTitle.deactivate-dialog': app =>
      app.pressButtons('Close', 'Deactivate title'),
    'AdminTitles.no-matches': async app => {
      await app.pressButtons('Cancel', 'Back');
      await app.enterQuery('astronomy');
      await app.waitForText('No titles match');
    },
  },
};

export const newRowScenes = {
  'AdminCategory.new': app => app.openRoute('AdminCategories', 'Add category'),
  'AdminCategory.delete-dialog': async app => {
    await app.fillFields({ Name: 'Archive' });
    await app.pressButtons('Save', /^Archive/, 'Delete category');
  },
  'AdminEvent.new': app => app.openRoute('AdminEvents', 'Add event'),
  'AdminEvent.invalid': app => app.pressButton('Publish'),
  'AdminReward.new': app => app.openRoute('AdminRewards', 'Add reward'),
  'AdminReward.invalid': app => app.pressButton('Save'),
  'AdminTitle.new': app => app.openRoute('AdminTitles', 'Add title'),
  'AdminTitle.invalid': app => app.pressButton('Publish'),
  'AdminTitle.upload-failed': async app => {
    await app.pickFile('Choose file', DAMAGED_FILE);
    await app.waitForText('The upload failed.');
  },
  'AdminTitle.uploading': async app => {
    await app.interceptRequests(() => {});
    await app.pickFile('Choose file', buildSampleEpub());
    await app.getControl('button', 'Cancel upload').waitFor();
  },
  'AdminTitle.uploaded': async app => {
    await app.restoreRequests();
    await app.waitForText('Details read from the file');
  },
  'AdminTitle.delete-dialog': app => app.pressButton('Delete draft'),
};

export const adminTours = [adminScreens, adminDialogs];
