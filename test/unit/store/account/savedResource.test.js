import { createStore } from 'jotai';

import { loadSavedList } from '../../../../src/store/account/savedResource';
import { openDatabase } from '../../../../src/store/database/openDatabase';
import { createBackgroundTasks } from '../../../../src/store/runtime/backgroundTasks';
import { createEmitter } from '../../../../src/utils/emitter';
import { createTestDevice } from '../../../support/createTestDevice';

async function loadLoans(fetchRows) {
  const store = createStore();
  const database = await openDatabase(
    createTestDevice().services.sql,
    'account',
  );
  const tasks = createBackgroundTasks(createEmitter());
  const list = await loadSavedList(
    { store, database, tasks },
    'loans',
    fetchRows,
  );
  return { store, list };
}

it('shares a request in flight with a screen that mounts', async () => {
  const fetchRows = jest.fn(async () => []);
  const { list } = await loadLoans(fetchRows);
  let sharedRefresh;
  fetchRows.mockImplementationOnce(async () => {
    sharedRefresh = list.shareRefresh();
    return [];
  });

  await list.refresh();
  await sharedRefresh;

  expect(fetchRows).toHaveBeenCalledTimes(1);
});

it('fetches again for a screen that mounts after the response', async () => {
  const fetchRows = jest.fn(async () => []);
  const { list } = await loadLoans(fetchRows);
  await list.refresh();

  await list.shareRefresh();

  expect(fetchRows).toHaveBeenCalledTimes(2);
});

it('discards a response that predates a local update', async () => {
  const loan = { id: 'loan', titleId: 'title' };
  const fetchRows = jest.fn(async () => [loan]);
  const { store, list } = await loadLoans(fetchRows);
  const values = [];
  store.sub(list.valueAtom, () => values.push(store.get(list.valueAtom)));
  fetchRows.mockImplementationOnce(async () => {
    await list.putRow(loan);
    return [];
  });

  await list.refresh();

  expect(values).toEqual([[loan]]);
});
