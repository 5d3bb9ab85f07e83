import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';

async function openDatabase(name) {
  const location = `${DocumentDirectoryPath}/databases`;
  await mkdir(location, { NSURLIsExcludedFromBackupKey: true });
  const database = open({ name, location });

  return {
    async execute(statement, params = []) {
      const { rawRows } = await database.executeRaw(statement, params);
      return rawRows;
    },
    close: async () => database.close(),
    // delete closes the connection itself.
    remove: async () => database.delete(),
  };
}

export const sql = { openDatabase };
