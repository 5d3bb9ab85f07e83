import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';

import { PYTHON_PATH } from '../scripts/paths.mjs';

function canImportPythonModule(moduleName) {
  return spawnSync(PYTHON_PATH, ['-c', `import ${moduleName}`]).status === 0;
}

export function checkServerPackages() {
  if (!canImportPythonModule('civic_shelf')) {
    throw new Error(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  if (!canImportPythonModule('magic')) {
    throw new Error(
      'libmagic is not installed. Run `apt install libmagic1` or `brew install libmagic`.',
    );
  }
}

export async function checkPortIsFree({ host, port, variableName }) {
  const server = net.createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on ${host}:${port} (${error.code}). Free that port or set ${variableName}.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}
