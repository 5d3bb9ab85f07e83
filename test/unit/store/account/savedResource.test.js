import { createStore } from 'jotai';

import { loadSavedList } from '../../../../src/store/account/savedResource';
import { openDatabase } from '../../../../src/store/database/openDatabase';
import { createBackgroundTasks } from '../../../../src/store/runtime/backgroundTasks';
import { createEmitter } from '../../../../src/utils/emitter';
import { createTestDevice } from '../../../support/createTestDevice';

it('discards a response that predates a local update', async () => {
  const store = createStore();
  const database = await openDatabase(
    createTestDevice().services.sql,
    'account',
  );
  const loan = { id: 'loan', titleId: 'title' };
  const fetchRows = jest.fn(async () => [loan]);
  const list = await loadSavedList(
    { store, database, tasks: createBackgroundTasks(createEmitter()) },
    'loans',
    fetchRows,
  );
  const values = [];
  store.sub(list.valueAtom, () => values.push(store.get(list.valueAtom)));
  fetchRows.mockImplementationOnce(async () => {
    await list.putRow(loan);
    return [];
  });

  await list.refresh();

  expect(values).toEqual([[loan]]);
});
