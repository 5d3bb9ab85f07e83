import { renderHook } from '@testing-library/react-native';

import { ReaderContext } from '../../../../src/containers/Reader/ReaderContext';
import { createViewerChannel } from '../../../../src/containers/Reader/viewer/createViewerChannel';
import { usePdfNavigation } from '../../../../src/containers/Reader/viewer/usePdfNavigation';
import { ServicesContext } from '../../../../src/ServicesContext';

function openAtPage(pageNumber) {
  const channel = createViewerChannel();
  const clock = { getNow: jest.fn(() => 0) };
  const pdfView = { setPage: jest.fn() };
  const reader = {
    channel,
    settings: { mode: 'scroll' },
    getResumeTarget: () => ({ locator: String(pageNumber) }),
  };
  const reports = [];
  channel.subscribe('positionChanged', ({ reason, position }) =>
    reports.push(`${reason} ${position.locator}`),
  );

  const { result } = renderHook(() => usePdfNavigation({ current: pdfView }), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ clock }}>
        <ReaderContext value={reader}>{children}</ReaderContext>
      </ServicesContext>
    ),
  });
  result.current.openDocument({ pageCount: 10, outline: [] });
  return { ...result.current, channel, clock, pdfView, reports };
}

it('ignores the first page that PDFKit reports on its way to the saved one', () => {
  const { handlePageChanged, reports } = openAtPage(5);

  [1, 5, 6].forEach(handlePageChanged);

  expect(reports).toEqual(['open 5', 'turn 6']);
});

it('follows the view again when the requested page is never reported', () => {
  const { handlePageChanged, clock, reports } = openAtPage(10);
  clock.getNow.mockReturnValue(1000);

  handlePageChanged(8);

  expect(reports).toEqual(['open 10', 'turn 8']);
});

it('returns the view to the current page after a rotation', () => {
  const { handlePageChanged, restorePage, pdfView } = openAtPage(5);
  [5, 6].forEach(handlePageChanged);

  restorePage();

  expect(pdfView.setPage).toHaveBeenLastCalledWith(6);
});

it('turns no page past the end', () => {
  const { channel, reports } = openAtPage(10);

  channel.sendCommand('turnPage', { direction: 'next' });

  expect(reports).toEqual(['open 10']);
});
