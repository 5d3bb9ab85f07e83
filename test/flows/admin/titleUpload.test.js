import { screen, waitFor } from '@testing-library/react-native';

import {
  listAdminRows,
  pressAndWaitForToast,
  renderAdmin,
  SAMPLE_IMAGE,
} from '../../support/adminActions';
import { fillFields, pressButton } from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';
import { buildSampleEpub, buildSamplePdf } from '../../support/sampleBooks';

const TEXT_FILE = {
  name: 'notes.pdf',
  type: 'application/pdf',
  bytes: Buffer.from('Plain text'),
};

async function renderNewTitle() {
  const library = await createLibrary();
  const device = await renderAdmin({ library });
  device.setPickedFile(buildSampleEpub({ title: 'On Liberty' }));
  await pressButton('Add your first title');
  return { library, device };
}

async function renderPublishedTitle() {
  const library = await createLibrary();
  await library.createTitle({ title: 'On Liberty' });
  const device = await renderAdmin({ library, section: 'Titles' });
  await pressButton(/^On Liberty/);
  return { library, device };
}

/** Makes the next upload stop at `progress` until it is aborted. */
function stallUpload(device, progress) {
  return jest
    .spyOn(device.services.documents, 'uploadFile')
    .mockImplementationOnce(({ onProgress, signal }) => {
      onProgress(progress);
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    });
}

describe('book upload', () => {
  it('fills the empty fields and keeps the typed ones', async () => {
    const { library } = await renderNewTitle();
    await fillFields({ Author: 'Legal Affairs Office' });

    await pressButton('Choose file');
    await screen.findByDisplayValue('On Liberty');
    await pressAndWaitForToast('Save draft', 'Draft saved');

    expect(await listAdminRows(library, 'titles')).toMatchObject([
      { title: 'On Liberty', author: 'Legal Affairs Office', format: 'epub3' },
    ]);
  });

  it('shows its progress', async () => {
    const { device } = await renderNewTitle();
    stallUpload(device, 0.4);

    await pressButton('Choose file');

    await screen.findByText('Uploading, 40%');
    expect(
      screen.getByRole('progressbar', { name: 'Upload progress' }),
    ).toHaveAccessibilityValue({ now: 40 });
  });

  it('leaves no draft behind when it is cancelled', async () => {
    const { library, device } = await renderNewTitle();
    stallUpload(device, 0.4);
    await pressButton('Choose file');
    await screen.findByText('Uploading, 40%');

    await pressButton('Cancel upload');

    await screen.findByRole('button', { name: 'Choose file' });
    expect(await listAdminRows(library, 'titles')).toEqual([]);
  });

  it('is aborted when the librarian confirms leaving', async () => {
    const { device } = await renderNewTitle();
    const uploadFile = stallUpload(device, 0.4);
    await pressButton('Choose file');
    await screen.findByText('Uploading, 40%');
    const [{ signal }] = uploadFile.mock.lastCall;

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(signal.aborted).toBe(true));
  });

  it('keeps what was typed when the server refuses the file', async () => {
    const { device } = await renderNewTitle();
    device.setPickedFile(TEXT_FILE);
    await fillFields({ Title: 'Typed title' });

    await pressButton('Choose file');

    await screen.findByText(/This type of file is not supported/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed title');
  });

  it('sends the same file to the same draft after a network failure', async () => {
    const { library, device } = await renderNewTitle();
    jest
      .spyOn(device.services.documents, 'uploadFile')
      .mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton('Choose file');

    await pressButton('Upload again');

    await screen.findByText('Details read from the file');
    expect(await listAdminRows(library, 'titles')).toMatchObject([
      { fileName: 'sample.epub' },
    ]);
  });

  it('refuses a file above 300 MB without sending it', async () => {
    const { device } = await renderNewTitle();
    const { documents } = device.services;
    const uploadFile = jest.spyOn(documents, 'uploadFile');
    jest
      .spyOn(documents, 'pickFile')
      .mockResolvedValue({ name: 'atlas.pdf', size: 300 * 1024 * 1024 + 1 });

    await pressButton('Choose file');

    await screen.findByText(/This file is too large/);
    expect(uploadFile).not.toHaveBeenCalled();
  });

  it("replaces a published title's file and keeps its details", async () => {
    const { library, device } = await renderPublishedTitle();
    device.setPickedFile(buildSamplePdf({ title: 'Second Edition' }));

    await pressButton('Replace file');
    await pressButton('Choose new file');

    await screen.findByText('Details read from the file');
    expect(await listAdminRows(library, 'titles')).toMatchObject([
      { title: 'On Liberty', format: 'pdf', active: true },
    ]);
  });
});

describe('cover upload', () => {
  it('saves the chosen image as the cover', async () => {
    const { library, device } = await renderPublishedTitle();
    device.setPickedFile(SAMPLE_IMAGE);

    await pressButton('Add cover');

    await screen.findByRole('button', { name: 'Replace cover' });
    expect(await listAdminRows(library, 'titles')).toMatchObject([
      { coverKey: expect.any(String) },
    ]);
  });
});
