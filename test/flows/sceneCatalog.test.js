import { screen } from '@testing-library/react-native';

import { TOURS } from '../scenes';
import { selectTab } from '../support/appActions';
import { createLibrary } from '../support/createLibrary';
import { renderApp } from '../support/renderApp';

const NAVIGATOR_ROUTES = ['MainTabs', 'BrowseTab'];
const SCENE_ROUTES = TOURS.flatMap(tour => Object.keys(tour.scenes)).map(
  sceneName => sceneName.split('.')[0],
);

/** Each mounted navigator passes its state, with every route name, to its view. */
function listRegisteredRoutes() {
  return screen.UNSAFE_root.findAll(element => element.props.state?.routeNames)
    .flatMap(element => element.props.state.routeNames)
    .filter(routeName => !NAVIGATOR_ROUTES.includes(routeName));
}

it('has a scene for each signed-out route', async () => {
  await renderApp({ library: await createLibrary() });

  const routeNames = listRegisteredRoutes();

  expect(routeNames).toContain('SignUp');
  expect(SCENE_ROUTES).toEqual(expect.arrayContaining(routeNames));
});

it('has a scene for each route that a librarian can reach', async () => {
  const library = await createLibrary();
  await renderApp({ library, account: await library.createLibrarian() });
  await selectTab('Browse');
  await screen.findByText('No books yet');

  const routeNames = listRegisteredRoutes();

  expect(routeNames).toEqual(
    expect.arrayContaining(['Admin', 'ShelfTab', 'Category']),
  );
  expect(SCENE_ROUTES).toEqual(expect.arrayContaining(routeNames));
});
