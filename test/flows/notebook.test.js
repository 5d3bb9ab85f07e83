import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { openProfileItem, pressButton, selectTab } from '../support/appActions';
import { createLibraryWithLoan } from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

/** A new phone, for a reader who annotated a book and then returned it. */
async function renderWithEndedLoan(deviceState) {
  const { library, title, account, loan } = await createLibraryWithLoan();
  const annotation = {
    id: randomUUID(),
    titleId: title.id,
    locatorRange: 'epubcfi(/6/2!/4/4,/1:0,/1:9)',
    quote: 'Every ballot is counted in public',
    note: 'For the class debate',
    colour: 'green',
    updatedAt: loan.borrowedAt,
    deleted: false,
  };
  await account.client.post('/sync', { cursor: 0, annotations: [annotation] });
  await account.returnLoan(loan);
  return renderApp({ library, account, ...deviceState });
}

async function openNotebookEntry() {
  await openProfileItem('Notebook');
  await pressButton(/^On Liberty.*1 highlight/);
}

describe('Notebook', () => {
  it('lists a note after its loan has ended', async () => {
    await renderWithEndedLoan();

    await openNotebookEntry();

    expect(await screen.findByText('For the class debate')).toBeOnTheScreen();
  });

  it('shares the notes of a book as Markdown', async () => {
    const device = await renderWithEndedLoan();
    await openNotebookEntry();

    await pressButton('Export as Markdown');

    await waitFor(() =>
      expect(device.getState().sharedTexts).toMatchObject([
        { message: expect.stringContaining('> Every ballot is counted') },
      ]),
    );
  });

  it('is absent on Android', async () => {
    await renderWithEndedLoan({ platform: 'android' });

    await selectTab('Profile');

    await screen.findByRole('button', { name: 'Settings' });
    expect(screen.queryByRole('button', { name: 'Notebook' })).toBeNull();
  });
});
