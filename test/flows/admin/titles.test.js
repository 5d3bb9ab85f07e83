import { screen, waitFor } from '@testing-library/react-native';

import {
  leaveAdminSection,
  listAdminRows,
  pressAndWaitForToast,
  renderAdmin,
} from '../../support/adminActions';
import {
  fillFields,
  openBookDetail,
  pressButton,
  pressControl,
  selectTab,
} from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';
import {
  createLibraryWithLentTitle,
  createLibraryWithTitle,
} from '../../support/lendingScenarios';

async function renderTitleEditor() {
  const { library, title } = await createLibraryWithTitle();
  const device = await renderAdmin({ library, section: 'Titles' });
  await pressButton(/^On Liberty/);
  return { library, title, device };
}

async function renderNewTitleEditor() {
  await renderAdmin({ library: await createLibrary(), section: 'Titles' });
  await pressButton('Add title');
}

describe('title list', () => {
  it('shows only the titles that match the search', async () => {
    const { library } = await createLibraryWithTitle();
    await library.createTitle({ title: 'Leviathan' });
    await renderAdmin({ library, section: 'Titles' });
    await screen.findByRole('button', { name: /^Leviathan/ });

    await fillFields({ 'Search titles and authors': 'liberty' });

    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: /available/ }),
      ).toHaveAccessibleName(/^On Liberty/),
    );
  });

  it('hides published titles under "Not published"', async () => {
    const { library } = await createLibraryWithTitle();
    await renderAdmin({ library, section: 'Titles' });

    await pressControl('radio', 'Not published');

    expect(await screen.findByText('No titles match')).toBeOnTheScreen();
  });

  it('shows a draft once it is saved', async () => {
    await renderNewTitleEditor();

    await fillFields({ Title: 'Annual Report' });
    await pressButton('Save draft');

    expect(
      await screen.findByRole('button', { name: 'Annual Report, Draft' }),
    ).toBeOnTheScreen();
  });
});

describe('title editor', () => {
  it('saves every field', async () => {
    const { library } = await renderTitleEditor();

    await fillFields({
      Publisher: 'Election Authority',
      Description: 'An essay.',
      Copies: '3',
      'Loan days': '21',
      'Publication year': '1859',
      ISBN: '978-0-306-40615-7',
    });
    await pressControl('checkbox', 'Higher');
    await pressButton(/^Language/);
    await fillFields({ 'Search languages': 'indo' });
    await pressControl('radio', 'Indonesian');
    await pressAndWaitForToast('Save', 'Changes saved');

    expect(await listAdminRows(library, 'titles')).toMatchObject([
      {
        publisher: 'Election Authority',
        description: 'An essay.',
        copiesTotal: 3,
        loanDays: 21,
        publicationYear: 1859,
        isbn: '9780306406157',
        levels: ['basic', 'higher'],
        language: 'id',
      },
    ]);
  });

  it("updates the reader's screens after a save", async () => {
    const { title } = await renderTitleEditor();

    await fillFields({ Title: 'The Constitution' });
    await pressControl('switch', /^Unlimited copies/);
    await pressButton('Save');
    await screen.findByRole('button', { name: /^The Constitution/ });
    await leaveAdminSection();
    await selectTab('Home');
    await openBookDetail({ ...title, title: 'The Constitution' });

    expect(await screen.findByText('Always available')).toBeOnTheScreen();
  });

  it.each([
    ['Copies', '600', 'Enter 1 to 500'],
    ['ISBN', '978-0-306-40615-8', 'Check this and try again'],
    ['Title', ' ', "Enter the book's title"],
  ])(
    'shows the error of %s "%s" beside the field',
    async (label, text, expectedMessage) => {
      await renderTitleEditor();

      await fillFields({ [label]: text });
      await pressButton('Save');

      expect(await screen.findByHintText(expectedMessage)).toHaveAccessibleName(
        label,
      );
    },
  );

  it('marks everything that publishing still needs', async () => {
    await renderNewTitleEditor();

    await pressButton('Publish');

    expect(await screen.findByText('Choose a category')).toBeOnTheScreen();
    expect(
      screen.getByText('A published title needs a file'),
    ).toBeOnTheScreen();
    expect(screen.getByText("Enter the book's title")).toBeOnTheScreen();
  });

  it('saves a draft after publishing was refused', async () => {
    await renderNewTitleEditor();
    await pressButton('Publish');
    await screen.findByText('Choose a category');

    await pressButton('Save draft');

    expect(
      await screen.findByRole('button', { name: 'Untitled, Draft' }),
    ).toBeOnTheScreen();
  });

  it('selects a category that was created from it', async () => {
    await renderNewTitleEditor();

    await pressButton('Category');
    await pressButton('Add category');
    await fillFields({ Name: 'Civil rights' });
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Category, Civil rights' }),
    ).toBeOnTheScreen();
  });

  it('keeps the edits when the librarian decides not to leave', async () => {
    await renderTitleEditor();
    await fillFields({ Copies: '7' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Copies')).toHaveDisplayValue('7');
  });

  it('disables saving offline and says why', async () => {
    const { device } = await renderTitleEditor();

    device.setState({ isConnected: false });

    await screen.findByText('Changes need a connection');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('deactivates a title after naming the readers who wait for it', async () => {
    const { library, title, account } = await createLibraryWithLentTitle();
    await account.joinQueue(title);
    await renderAdmin({ library, section: 'Titles' });
    await pressButton(/^On Liberty/);

    await pressButton('Deactivate title');
    await screen.findByText(/1 waiting reader is told/);
    await pressAndWaitForToast('Deactivate', 'Title deactivated');

    expect(await account.listItems('/titles')).toEqual([]);
  });

  it('deletes a draft', async () => {
    const library = await createLibrary();
    const client = await library.getAdminClient();
    await client.post('/admin/titles', { title: 'Annual Report' });
    await renderAdmin({ library, section: 'Titles' });
    await pressButton(/^Annual Report/);

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await screen.findByText('No titles yet')).toBeOnTheScreen();
  });
});
