import { screen, waitFor } from '@testing-library/react-native';
import { format, subMonths } from 'date-fns';

import { pressAndWaitForToast, renderAdmin } from '../../support/adminActions';
import { fillFields, pressButton } from '../../support/appActions';
import {
  createLibraryWithLentTitle,
  createLibraryWithTitle,
} from '../../support/lendingScenarios';

async function renderOverviewWithQueue() {
  const { library, title, account } = await createLibraryWithLentTitle();
  await account.joinQueue(title);
  return renderAdmin({ library });
}

describe('overview', () => {
  it('shows the totals of loans, queues and readers', async () => {
    await renderOverviewWithQueue();

    expect(await screen.findByLabelText('On loan, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('In queues, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Readers, 2')).toBeOnTheScreen();
  });

  it("lists the chart's days as text", async () => {
    await renderOverviewWithQueue();

    await pressButton('Loans per day, 1 loan in the last 14 days, Highest: 1');

    expect(await screen.findByText('1 loan')).toBeOnTheScreen();
    expect(screen.getAllByText('0 loans')).toHaveLength(13);
  });

  it('stops listing a title as needing copies once it has enough', async () => {
    await renderOverviewWithQueue();
    await pressButton('On Liberty, 1 waiting for 1 copy');

    await fillFields({ Copies: '2' });
    await pressButton('Save');

    await screen.findByLabelText('In queues, 0');
    expect(screen.queryByText('Needs more copies')).toBeNull();
  });
});

describe('monthly report', () => {
  it('saves a CSV with a byte order mark, in which a formula stays text', async () => {
    const { library, title, account } = await createLibraryWithTitle({
      title: '=1+1',
    });
    await account.borrowTitle(title);
    const device = await renderAdmin({ library, section: 'Monthly report' });

    await pressAndWaitForToast('Save as CSV', 'Report saved');

    expect(device.getState().savedFiles).toMatchObject([
      {
        mimeType: 'text/csv',
        text: expect.stringMatching(/^\uFEFF"Title".*\r\n"'=1\+1",/),
      },
    ]);
  });

  it('covers the selected month only', async () => {
    const device = await renderOverviewWithQueue();
    const previousMonth = format(subMonths(Date.now(), 1), 'yyyy-MM');
    await pressButton('Monthly report');

    await pressButton('Previous month');
    await pressAndWaitForToast('Save as CSV', 'Report saved');

    expect(device.getState().savedFiles).toMatchObject([
      {
        fileName: `usage-${previousMonth}.csv`,
        text: expect.not.stringContaining('On Liberty'),
      },
    ]);
  });

  it('reports no success when the save dialog is cancelled', async () => {
    const device = await renderOverviewWithQueue();
    const saveTextFile = jest.spyOn(device.services.documents, 'saveTextFile');
    device.setState({ isSaveDialogCancelled: true });
    await pressButton('Monthly report');

    await pressButton('Save as CSV');

    await waitFor(() => expect(saveTextFile).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Save as CSV', busy: false });
    expect(screen.queryByText('Report saved')).toBeNull();
  });
});
