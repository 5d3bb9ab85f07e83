import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';

import { sql } from '../../../src/services/sql';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const connection = {
  executeRaw: jest.fn(),
  close: jest.fn(),
  delete: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue(connection);
});

it('opens the database in a directory that is excluded from backup', async () => {
  await sql.openDatabase('app.db');

  expect(mkdir).toHaveBeenCalledWith('/Documents/databases', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(open).toHaveBeenCalledWith({
    name: 'app.db',
    location: '/Documents/databases',
  });
});

it('returns rows as arrays', async () => {
  connection.executeRaw.mockResolvedValue({
    rowsAffected: 0,
    rawRows: [[1]],
    columnNames: ['?'],
  });
  const database = await sql.openDatabase('app.db');

  expect(await database.execute('SELECT ?', [1])).toEqual([[1]]);
});

it.each([
  ['close', 'close'],
  ['remove', 'delete'],
])(
  'maps %s to the %s method of the connection',
  async (method, nativeMethod) => {
    const database = await sql.openDatabase('app.db');

    await database[method]();

    expect(connection[nativeMethod]).toHaveBeenCalledWith();
  },
);
