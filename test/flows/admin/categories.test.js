import { screen, waitFor } from '@testing-library/react-native';

import { listAdminRows, renderAdmin } from '../../support/adminActions';
import { fillFields, pressButton } from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';
import { createLibraryWithTitle } from '../../support/lendingScenarios';

async function renderCategories(names) {
  const library = await createLibrary();
  for (const name of names) {
    await library.createCategory({ name });
  }
  const device = await renderAdmin({ library, section: 'Categories' });
  return { library, device };
}

describe('categories', () => {
  it('saves the order after a move', async () => {
    const { library, device } = await renderCategories([
      'Law',
      'Rights',
      'Teaching',
    ]);

    await pressButton('Move Teaching up');

    await waitFor(() =>
      expect(device.getState().announcements).toContain(
        'Teaching is now 2 of 3',
      ),
    );
    const categories = await listAdminRows(library, 'categories');
    expect(categories.map(({ name }) => name)).toEqual([
      'Law',
      'Teaching',
      'Rights',
    ]);
  });

  it('lists a renamed category under its new name', async () => {
    await renderCategories(['Law']);
    await pressButton(/^Law/);

    await fillFields({ Name: 'Election law' });
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /^Election law/ }),
    ).toBeOnTheScreen();
  });

  it('shows a duplicate name as an error of the field', async () => {
    await renderCategories(['Law']);
    await pressButton('Add category');

    await fillFields({ Name: 'law' });
    await pressButton('Save');

    expect(
      await screen.findByHintText('A category with this name already exists.'),
    ).toHaveAccessibleName('Name');
  });

  it('deletes an empty category', async () => {
    await renderCategories(['Law']);
    await pressButton(/^Law/);

    await pressButton('Delete category');
    await pressButton('Delete');

    expect(await screen.findByText('No categories yet')).toBeOnTheScreen();
  });

  it('disables deleting a category that has titles and says why', async () => {
    const { library } = await createLibraryWithTitle();
    await renderAdmin({ library, section: 'Categories' });

    await pressButton('Democracy basics, 1 published title');

    await screen.findByText(/^Move this category's titles/);
    expect(
      screen.getByRole('button', { name: 'Delete category' }),
    ).toBeDisabled();
  });
});
