import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { startMailSink } from '../../../dev/mailSink.mjs';
import { PROJECT_DIRECTORY, PYTHON_PATH } from '../../../scripts/paths.mjs';

/** Starts the real server and a mail sink. Both end when the calling process exits. */
export async function startTestServer() {
  let receivedMail = [];
  const mailSink = await startMailSink({
    port: 0,
    onMail: mail => receivedMail.push(mail),
  });
  const child = spawn(
    PYTHON_PATH,
    [
      path.join(import.meta.dirname, 'library_server.py'),
      mailSink.address().port,
    ],
    {
      env: { ...process.env, PYTHONPATH: PROJECT_DIRECTORY },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const outputLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  [mailSink, child, child.stdin, child.stdout].forEach(handle =>
    handle.unref(),
  );

  async function replaceLibrary(templateName) {
    child.stdout.ref();
    child.stdin.write(`${templateName}\n`);
    const { value: apiUrl, done } = await outputLines.next();
    child.stdout.unref();
    if (done) {
      throw new Error('library_server.py exited; its error is printed above');
    }
    receivedMail = [];
    return { apiUrl, receivedMail };
  }

  return {
    /** Replaces the current library with a new one, which is empty or holds the dev seed. */
    resetLibrary: ({ isSeeded = false } = {}) =>
      replaceLibrary(isSeeded ? 'seeded' : 'empty'),
    restoreLibrary: () => replaceLibrary('restored'),
  };
}
