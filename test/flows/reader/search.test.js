import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/appActions';
import { expectLastCommand, renderReader } from '../../support/renderReader';

async function typeQuery(page, query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
  await expectLastCommand(page, 'startSearch', { query });
  return page.listCommands('startSearch').at(-1).searchId;
}

function buildProgress(searchId, text, fields) {
  const result = {
    locator: 'epubcfi(/6/2!/4/2)',
    text,
    matches: [],
    chapterLabel: 'Chapter 1',
    pageLabel: null,
    progress: 0.1,
  };
  return {
    type: 'searchProgressed',
    searchId,
    results: [result],
    progress: 0.5,
    isDone: false,
    isTruncated: false,
    ...fields,
  };
}

it('lists results while the search is still running', async () => {
  const { page } = await renderReader();
  await pressButton('Search in this book');
  const searchId = await typeQuery(page, 'ballot');

  page.sendMessage(buildProgress(searchId, 'A secret ballot'));
  page.sendMessage(buildProgress(searchId, 'A spoiled ballot'));

  await screen.findByText('Searching… 2 found');
  expect(await screen.findAllByRole('button', { name: /ballot/ })).toHaveLength(
    2,
  );
});

it('ignores late results of an earlier query', async () => {
  const { page } = await renderReader();
  await pressButton('Search in this book');
  const earlierId = await typeQuery(page, 'ballot');
  const searchId = await typeQuery(page, 'seal');

  page.sendMessage(buildProgress(earlierId, 'A secret ballot'));
  page.sendMessage(buildProgress(searchId, 'A broken seal', { isDone: true }));

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});
