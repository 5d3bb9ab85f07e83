import { createTestDevice } from '../../support/createTestDevice';

let device;
let database;

beforeEach(async () => {
  device = createTestDevice();
  database = await device.services.sql.openDatabase('account');
  await database.execute('create table notes (text)');
});

async function readNotesAfterRestart() {
  device.restartProcess();
  const reopenedDatabase = await device.services.sql.openDatabase('account');
  return reopenedDatabase.execute('select text from notes');
}

it('keeps a committed row when the app restarts', async () => {
  await database.execute('begin');
  await database.execute('insert into notes values (?)', ['saved']);
  await database.execute('commit');

  expect(await readNotesAfterRestart()).toEqual([['saved']]);
});

it('loses an uncommitted row when the app restarts', async () => {
  await database.execute('begin');
  await database.execute('insert into notes values (?)', ['unsaved']);

  expect(await readNotesAfterRestart()).toEqual([]);
});

it('keeps a pragma after a write', async () => {
  await database.execute('pragma foreign_keys = on');

  await database.execute('insert into notes values (null)');

  expect(await database.execute('pragma foreign_keys')).toEqual([[1]]);
});

it('refuses to bind a Date, as op-sqlite does', async () => {
  const insert = database.execute('insert into notes values (?)', [new Date()]);

  await expect(insert).rejects.toThrow('Cannot bind');
});

it('refuses an insert when the disk is full', async () => {
  device.setState({ freeBytes: 0 });

  const insert = database.execute('insert into notes values (null)');

  await expect(insert).rejects.toThrow('disk is full');
});
