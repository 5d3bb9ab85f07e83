import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

export const PYTHON_PATH = path.join(
  PROJECT_DIRECTORY,
  'server/.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);
