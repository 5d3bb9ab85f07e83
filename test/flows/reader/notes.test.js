import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillFields,
  pressButton,
  pressControl,
  selectTab,
} from '../../support/appActions';
import { expectLastCommand, renderReader } from '../../support/renderReader';

const SELECTION = {
  locatorRange: 'epubcfi(/6/2!/4/2,/1:0,/1:12)',
  quote: 'Every ballot',
  chapterLabel: 'Chapter 1',
  pageLabel: '1',
  progress: 0.1,
};
const NOTE = 'Ask the class';

async function selectText() {
  const context = await renderReader();
  context.page.sendMessage({ type: 'selectionChanged', selection: SELECTION });
  await screen.findByRole('button', { name: 'Add note' });
  return context;
}

async function typeNote() {
  await pressButton('Add note');
  await fillFields({ Note: NOTE });
}

async function openNoteList() {
  await pressButton('Contents');
  await selectTab('Notes');
}

it('highlights a selection in the chosen colour', async () => {
  const { page } = await selectText();

  await pressButton('Highlight in green');

  await expectLastCommand(page, 'setAnnotations', {
    annotations: [{ locatorRange: SELECTION.locatorRange, colour: 'green' }],
  });
});

it('highlights a selection from the system menu', async () => {
  const { page } = await selectText();

  fireEvent(screen.getByTestId('web-view'), 'customMenuSelection', {
    nativeEvent: { key: 'highlight', selectedText: '' },
  });

  await expectLastCommand(page, 'setAnnotations', {
    annotations: [{ quote: SELECTION.quote }],
  });
});

it('saves a typed note when its sheet is closed', async () => {
  const { page } = await selectText();
  await typeNote();

  await pressButton('Close');

  await expectLastCommand(page, 'setAnnotations', {
    annotations: [{ hasNote: true }],
  });
});

describe('a tapped highlight', () => {
  async function tapHighlight() {
    const { page } = await selectText();
    await pressButton('Highlight in green');
    await expectLastCommand(page, 'setAnnotations', { annotations: [{}] });
    const [{ id }] = page.listCommands('setAnnotations').at(-1).annotations;
    page.sendMessage({ type: 'annotationTapped', id });
    return { page, id };
  }

  it('takes another colour', async () => {
    const { page, id } = await tapHighlight();

    await pressControl('radio', 'Blue');

    await expectLastCommand(page, 'setAnnotations', {
      annotations: [{ id, colour: 'blue' }],
    });
  });

  it('takes a note', async () => {
    const { page, id } = await tapHighlight();

    await fillFields({ Note: NOTE });
    await pressButton('Save');

    await expectLastCommand(page, 'setAnnotations', {
      annotations: [{ id, hasNote: true }],
    });
  });
});

it('keeps the text of a note that cannot be saved', async () => {
  const { device } = await selectText();
  await typeNote();
  device.setState({ freeBytes: 0 });

  await pressButton('Save');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('deletes a note with its highlight', async () => {
  const { page } = await selectText();
  await typeNote();
  await expectLastCommand(page, 'setAnnotations', { annotations: [{}] });

  await pressButton('Delete highlight and note');
  await pressButton('Delete');

  await expectLastCommand(page, 'setAnnotations', { annotations: [] });
});

it('keeps the page and the quote of a note on a PDF', async () => {
  await renderReader({ titleFields: { format: 'pdf' } });
  await pressButton('Next page');
  const pdfView = screen.getByTestId('pdf-view');
  fireEvent(pdfView, 'textSelectionChange', {
    nativeEvent: { type: 'selectionChanged', text: 'election\nguide' },
  });

  await typeNote();
  await pressButton('Save');

  fireEvent(pdfView, 'pageSingleTap', 2, 195, 400);
  await openNoteList();
  expect(
    await screen.findByRole('button', {
      name: `election guide, Your note: ${NOTE}, Page 2, 67%`,
    }),
  ).toBeOnTheScreen();
});
