import { openDatabase } from '../../../../src/store/database/openDatabase';
import {
  readProperty,
  writeProperty,
} from '../../../../src/store/database/properties';
import { createTestDevice } from '../../../support/createTestDevice';

let device;
let database;

beforeEach(async () => {
  device = createTestDevice();
  database = await openDatabase(device.services.sql, 'account');
});

it('keeps its rows when it is opened and migrated again', async () => {
  await writeProperty(database, 'name', { count: 1 });
  await database.close();

  const reopenedDatabase = await openDatabase(device.services.sql, 'account');

  expect(await readProperty(reopenedDatabase, 'name')).toEqual({ count: 1 });
});

it('rolls back a failed transaction without undoing a concurrent write', async () => {
  const failingTransaction = database.runTransaction(async transaction => {
    await writeProperty(transaction, 'inside', 1);
    throw new Error('Transaction failure');
  });

  await Promise.allSettled([
    failingTransaction,
    writeProperty(database, 'outside', 2),
  ]);

  expect(await readProperty(database, 'inside')).toBeNull();
  expect(await readProperty(database, 'outside')).toBe(2);
});

it('reports a full disk as device_storage_full', async () => {
  device.setState({ freeBytes: 0 });

  await expect(writeProperty(database, 'name', 1)).rejects.toMatchObject({
    code: 'device_storage_full',
  });
});
