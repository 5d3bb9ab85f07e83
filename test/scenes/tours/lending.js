import { randomUUID } from 'node:crypto';

import { buildSamplePdf } from '../../support/sampleBooks';
import { getSeededAccount } from '../sampleData';

const SCAN_TITLE = 'Electoral Register of 1920';
const WITHDRAWN_TITLE = 'Polling Station Manual, First Edition';
const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

async function addScanAndWithdrawnTitle(library) {
  const account = await library.createReader();
  const { id: categoryId } = await library.createCategory({ name: 'Archive' });
  const title = await library.createTitle({
    title: WITHDRAWN_TITLE,
    categoryId,
  });
  await account.returnLoan(await account.borrowTitle(title));
  const client = await library.getAdminClient();
  await client.patch(`/admin/titles/${title.id}`, { active: false });
  await library.createTitle({
    title: SCAN_TITLE,
    categoryId,
    file: buildSamplePdf({ pageTexts: [''] }),
  });
  return account;
}

function refuseRequests(app, path, code) {
  return app.interceptRequests(route =>
    route.request().url().endsWith(path)
      ? route.fulfill({ status: 409, json: { code } })
      : route.continue(),
  );
}

const firstLoan = {
  name: 'finding and borrowing a book',
  prepareAccount: addScanAndWithdrawnTitle,
  scenes: {
    'HomeTab.no-loans': app => app.waitForText('Find your next read'),
    'Category.format-sheet': app =>
      app.openRoute('Category', 'Filter and sort', /^Format/),
    'Category.language-sheet': app => app.pressButtons('Close', /^Language/),
    'Category.no-matches': async app => {
      await app.pressButton('Close');
      await app.enterQuery('astronomy');
      await app.waitForText('No books match');
    },
    'Browse.no-matches': async app => {
      await app.openRoute('Browse');
      await app.enterQuery('astronomy');
      await app.waitForText('Nothing found');
    },
    'Book.passage': async app => {
      await app.enterQuery('"secret ballot"');
      await app.pressButton(/secret ballot/);
    },
    'Book.scan': app => app.openBook(SCAN_TITLE),
    'Book.withdrawn': app => app.openBook(WITHDRAWN_TITLE),
    'Book.not-found': async app => {
      await app.device.openDeepLink(`civicshelf://books/${randomUUID()}`);
      await app.waitForText('This is no longer in the library');
    },
    'Book.no-free-copy': app => app.openBook('Money and Campaigns'),
    'Book.permission-dialog': async app => {
      await app.pressButton('Join queue');
      await app.waitForText('Know when it is your turn');
    },
    'Book.queued': app => app.pressButton('Not now'),
    'Book.leave-dialog': app => app.pressButton('Leave queue'),
    'Reader.points-earned': async app => {
      await app.openRoute('Book', 'Borrow');
      await app.reader.slider.waitFor();
    },
    'Book.loan-limit-dialog': async app => {
      await app.openBook(SCAN_TITLE);
      await app.getControl('button', 'Borrow').waitFor();
      await refuseRequests(app, '/loans', 'loan_limit');
      await app.pressButton('Borrow');
      await app.waitForText('Your shelf is full');
    },
    'Book.queue-limit-dialog': async app => {
      await app.openBook('Know Your Rights');
      await refuseRequests(app, '/holds', 'hold_limit');
      await app.pressButton('Join queue');
      await app.waitForText('Too many queues');
    },
  },
};

const downloads = {
  name: 'downloading, renewal and expiry',
  prepareAccount: () => getSeededAccount('Reader'),
  deviceState: { isWifi: false },
  scenes: {
    'Book.ready': app => app.openBook('Between Elections'),
    'Book.on-loan': app => app.openBook('Your First Vote'),
    'Reader.waiting-for-wifi': async app => {
      await app.openRoute('Settings');
      await app.getControl('switch', /^Download on Wi-Fi only/).click();
      await app.openBook('Your First Vote', 'Read');
      await app.waitForText('Waiting for Wi-Fi');
    },
    'Reader.downloading': async app => {
      await app.interceptRequests(() => {});
      await app.pressButton('Use mobile data');
      await app.getControl('button', 'Pause').waitFor();
    },
    'Reader.download-paused': app => app.pressButton('Pause'),
    'ShelfTab.download-paused': app => app.openRoute('ShelfTab'),
    'ShelfTab.no-space': async app => {
      await app.restoreRequests();
      await app.device.setState({ isWifi: true, freeBytes: 1000 });
      await app.pressButton(/^Resume/);
      await app.waitForText('Not enough space');
    },
    'Reader.no-space': async app => {
      await app.openBook('Your First Vote', 'Read');
      await app.getControl('heading', /^Not enough space/).waitFor();
    },
    'Reader.download-failed': async app => {
      await app.device.setState({ freeBytes: null });
      await app.interceptRequests(route => route.fulfill({ status: 500 }));
      await app.pressButton('Retry');
      await app.waitForText('The download stopped');
    },
    'Settings.remove-downloads-dialog': async app => {
      await app.restoreRequests();
      await app.pressButton('Retry');
      await app.reader.slider.waitFor();
      await app.openRoute('Settings', 'Remove downloads');
    },
    'Settings.unsent-changes-dialog': async app => {
      await app.device.setState({ isConnected: false });
      await app.readBook('Your First Vote');
      await app.pressButton('Bookmark this page');
      await app.openRoute('Settings', 'Sign out', 'Sign out of this phone');
      await app.waitForText('Some changes are not backed up');
    },
    'ShelfTab.renewed': async app => {
      await app.device.setState({ isConnected: true });
      await app.openRoute('ShelfTab', /^Renew/);
      await app.waitForText('Renewed.');
    },
    'ShelfTab.loan-expired': async app => {
      await app.device.setState({ isConnected: false });
      await app.device.advanceClock(THIRTY_DAYS_MS);
      await app.device.relaunch();
      await app.openRoute('ShelfTab');
    },
    'Reader.loan-expired': async app => {
      await app.pressButton(/^Open/);
      await app.waitForText('Loan expired');
    },
  },
};

export const lendingTours = [firstLoan, downloads];
