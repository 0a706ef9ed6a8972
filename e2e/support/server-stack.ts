import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import serveHandler from 'serve-handler';

const SERVER_DIRECTORY = path.resolve('server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 120_000;

async function waitUntilListening(url: string) {
  await expect(() => fetch(url)).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [250] });
}

async function stopProcess(child: ChildProcess) {
  if (child.exitCode !== null) return;
  // The negative ID names the process group, which includes the worker's beat process.
  process.kill(-child.pid!, 'SIGKILL');
  await once(child, 'exit');
}

/** Starts the API, the worker, the inbox and the web build, with their own ports, database and Redis keys. */
export async function startServerStack() {
  const name = `handsel_e2e_${randomUUID().slice(0, 8)}`;
  const dataDirectory = mkdtempSync(path.join(tmpdir(), name));
  const [appPort, apiPort, smtpPort, inboxPort] = [await getPort(), await getPort(), await getPort(), await getPort()];
  const apiUrl = `http://localhost:${apiPort}`;
  const inboxUrl = `http://127.0.0.1:${inboxPort}`;
  const storageDirectory = path.join(dataDirectory, 'files');

  const env = {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
    DATABASE_URL: (process.env.DATABASE_URL ?? 'postgresql:///handsel').replace(/\/[^/?]*(?=\?|$)/, `/${name}`),
    REDIS_KEY_PREFIX: name,
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
    DEV_DATA_DIRECTORY: dataDirectory,
    STORAGE_DIRECTORY: storageDirectory,
    PUBLIC_URL: apiUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    SMTP_PORT: String(smtpPort),
    INBOX_PORT: String(inboxPort),
  };
  const runManagementCommand = (...commandArguments: string[]) =>
    promisify(execFile)(PYTHON_PATH, ['manage.py', ...commandArguments], { cwd: SERVER_DIRECTORY, env });

  await runManagementCommand('prepare_environment');
  const processes = [
    `daphne --verbosity 0 --port ${apiPort} dev.asgi:application`,
    'celery --app config --quiet worker --beat --pool threads --concurrency 4',
    'dev.inbox',
  ].map((command) =>
    spawn(PYTHON_PATH, ['-m', ...command.split(' ')], {
      cwd: SERVER_DIRECTORY,
      env,
      detached: true,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  const webServer = createServer((request, response) =>
    serveHandler(request, response, { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] }),
  ).listen(appPort, '127.0.0.1');
  await Promise.all([waitUntilListening(`${apiUrl}/health`), waitUntilListening(inboxUrl)]);

  return {
    appUrl: `http://localhost:${appPort}`,
    apiUrl,
    inboxUrl,
    storageDirectory,
    runManagementCommand,

    async reset() {
      // Emptying the tables can deadlock with a task of the previous test.
      await expect(async () => {
        expect((await fetch(`${apiUrl}/e2e/empty-database`, { method: 'POST' })).ok).toBe(true);
      }).toPass();
      await fetch(inboxUrl, { method: 'DELETE' });
    },

    async stop() {
      webServer.close();
      await Promise.all(processes.map(stopProcess));
      await runManagementCommand('remove_e2e_environment');
      rmSync(dataDirectory, { recursive: true });
    },
  };
}

export type ServerStack = Awaited<ReturnType<typeof startServerStack>>;
