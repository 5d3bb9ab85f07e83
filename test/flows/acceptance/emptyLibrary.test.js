import { screen } from '@testing-library/react-native';

import { pressAndWaitForToast, renderAdmin } from '../../support/adminActions';
import {
  fillFields,
  pressButton,
  pressControl,
  selectTab,
} from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';
import { renderApp } from '../../support/renderApp';
import { buildSamplePdf } from '../../support/sampleBooks';

describe('acceptance check 1: empty library', () => {
  it('shows a reader the category and the PDF title that a new librarian added', async () => {
    const library = await createLibrary();
    const device = await renderAdmin({ library, section: 'Categories' });
    device.setPickedFile(buildSamplePdf({ title: 'The Election Act' }));

    await pressButton('Add category');
    await fillFields({ Name: 'Election law' });
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Election law/ });
    await pressButton('Back');
    await pressButton('Add your first title');
    await pressButton('Choose file');
    await screen.findByDisplayValue('The Election Act');
    await pressButton('Category');
    await pressControl('radio', 'Election law');
    await fillFields({ Copies: '1' });
    await pressAndWaitForToast('Publish', 'Title published');
    await renderApp({ library, account: await library.createReader() });
    await selectTab('Browse');
    await pressButton('Election law, 1 book');

    expect(
      await screen.findByRole('button', {
        name: /^The Election Act.*1 of 1 available, PDF$/,
      }),
    ).toBeOnTheScreen();
  });
});
