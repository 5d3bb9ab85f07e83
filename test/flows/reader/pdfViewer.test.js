import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/appActions';
import { renderReader } from '../../support/renderReader';
import { buildSamplePdf } from '../../support/sampleBooks';

const PDF = { titleFields: { format: 'pdf' } };

async function expectPage(pageNumber) {
  expect(
    await screen.findByText(new RegExp(`^Page ${pageNumber} of 3`), {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
}

it.each([
  { platform: 'ios', unit: 'points', x: 370 },
  { platform: 'android', unit: 'pixels', x: 1110 },
])('turns the page on an edge tap in $unit', async ({ platform, x }) => {
  await renderReader({ ...PDF, platform });
  const pdfView = screen.getByTestId('pdf-view');

  fireEvent(pdfView, 'pageSingleTap', 1, x / 2, 400);
  fireEvent(pdfView, 'pageSingleTap', 1, x, 400);

  await expectPage(2);
});

it('keeps the page when the zoom changes', async () => {
  await renderReader(PDF);
  await pressButton('Next page');
  await pressButton('Zoom');

  await pressButton('Zoom in');
  await pressButton('Close');

  expect(await screen.findByTestId('pdf-view')).toHaveProp('scale', 1.25);
  await expectPage(2);
});

it('offers Back after a link inside the PDF', async () => {
  await renderReader(PDF);

  fireEvent(screen.getByTestId('pdf-view'), 'pageChanged', 3, 3);

  expect(
    await screen.findByRole('button', { name: 'Back to page 1' }),
  ).toBeOnTheScreen();
});

it('offers neither search nor Listen for a scan', async () => {
  const file = buildSamplePdf({ pageTexts: ['', '', ''] });

  await renderReader({ titleFields: { file } });

  expect(screen.queryAllByRole('button', { name: /Search|Listen/ })).toEqual(
    [],
  );
});
