import { screen } from '@testing-library/react-native';

import ReaderScreen from '../../../src/containers/Reader/ReaderScreen';
import ProgressDisplay from '../../../src/containers/Reader/toolbar/ProgressDisplay';
import { renderReader } from '../../support/renderReader';

async function turnPage(page, percent) {
  page.sendPosition('turn', {
    locator: `epubcfi(/6/2!/4/${percent})`,
    progress: percent / 100,
  });
  await screen.findByText(new RegExp(`of 40.*${percent}%`), {
    includeHiddenElements: true,
  });
}

// A render gives new props objects to the elements that it returns.
function listProps(instance) {
  return instance.findAll(() => true).map(({ props }) => props);
}

it('re-renders only the progress display on a page turn', async () => {
  const { page } = await renderReader();
  // The first turn also hides the toolbars.
  await turnPage(page, 10);
  const previousProps = new Set(
    listProps(screen.UNSAFE_getByType(ReaderScreen)),
  );

  await turnPage(page, 20);

  const displayProps = new Set(
    listProps(screen.UNSAFE_getByType(ProgressDisplay)),
  );
  const otherChanges = screen
    .UNSAFE_getByType(ReaderScreen)
    .findAll(
      ({ props }) => !previousProps.has(props) && !displayProps.has(props),
    );
  expect(otherChanges.map(({ type }) => type.name ?? type)).toEqual([]);
});
