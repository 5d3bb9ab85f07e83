// `npm run dev`. docs/development.md lists the environment variables.
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import concurrently from 'concurrently';

import { PROJECT_DIRECTORY, PYTHON_PATH } from '../scripts/paths.mjs';
import { startMailSink } from './mailSink.mjs';
import { checkPortIsFree, checkServerPackages } from './prerequisites.mjs';

const LOOPBACK_HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 200;

const dataDirectory = path.resolve(
  PROJECT_DIRECTORY,
  process.env.DEV_DATA_DIRECTORY ?? '.dev-data',
);
const publicHost = process.env.API_HOST ?? LOOPBACK_HOST;
const addresses = {
  api: readAddress(publicHost, 'API_PORT', 8000),
  metro: readAddress(publicHost, 'METRO_PORT', 8081),
  mail: readAddress(LOOPBACK_HOST, 'MAIL_PORT', 1025),
  preview: readAddress(LOOPBACK_HOST, 'PREVIEW_PORT', 5173),
};

function readAddress(host, variableName, defaultPort) {
  const port = Number(process.env[variableName] ?? defaultPort);
  return { host, port, variableName, url: `http://${host}:${port}` };
}

/** The key is kept with the data, so sessions survive a restart. */
function loadSecretKey() {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

function createServerEnvironment() {
  return {
    ...process.env,
    CIVIC_SHELF_SECRET_KEY: loadSecretKey(),
    CIVIC_SHELF_DATA_DIRECTORY: dataDirectory,
    // A URL left in the shell must not receive the seed and its test logins.
    CIVIC_SHELF_DATABASE_URL: '',
    CIVIC_SHELF_SMTP_HOST: addresses.mail.host,
    CIVIC_SHELF_SMTP_PORT: String(addresses.mail.port),
    CIVIC_SHELF_SMTP_USERNAME: '',
    PYTHONUNBUFFERED: '1',
  };
}

function runCommand(command, commandArguments, env) {
  const { status } = spawnSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(
      `${[command, ...commandArguments].join(' ')} exited with status=${status}`,
    );
  }
}

function printMail({ to, subject, text }) {
  console.log(
    `To: ${to}\nSubject: ${subject}\n\n${text}`.replace(/^/gm, '[mail] '),
  );
}

/** Resolves to an exit code when any child exits, or after Ctrl-C. */
function runChildProcesses(env) {
  const { api, metro, preview } = addresses;
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `"${PYTHON_PATH}" -m dev.server ${api.host} ${api.port}`,
        env,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${metro.host} --port ${metro.port}`,
      },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mjs --host ${preview.host}`,
        env: { API_URL: api.url, PREVIEW_PORT: preview.port },
      },
    ],
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: ['cyan', 'magenta', 'green'],
    },
  );
  return result.then(
    () => 0,
    () => 1,
  );
}

async function waitForUrl(url) {
  const isReady = () =>
    fetch(url).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
}

async function printUrlsWhenReady() {
  await waitForUrl(`${addresses.api.url}/health`);
  await waitForUrl(addresses.preview.url);
  console.log(`
Civic Shelf is running. Press Ctrl-C to stop it.

  Preview  ${addresses.preview.url}  (lists the test logins)
  API      ${addresses.api.url}
  Metro    ${addresses.metro.url}
  Mail     printed in this terminal
`);
}

try {
  checkServerPackages();
  await Promise.all(Object.values(addresses).map(checkPortIsFree));

  const serverEnvironment = createServerEnvironment();
  runCommand(PYTHON_PATH, ['-m', 'civic_shelf', 'migrate'], serverEnvironment);
  runCommand(PYTHON_PATH, ['-m', 'dev.seed'], serverEnvironment);

  await startMailSink({ port: addresses.mail.port, onMail: printMail });
  printUrlsWhenReady();
  process.exit(await runChildProcesses(serverEnvironment));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
