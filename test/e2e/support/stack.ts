import getPort from 'get-port';
import { createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findMissingPrerequisite } from '../../../dev/prerequisites';
import { defineServerProcess, prepareDatabase, startProcesses } from '../../../dev/processes';
import { DATABASE_URL, getLocalUrl, PORTS, PROJECT_ROOT } from '../../../dev/settings';

const PROCESSES = [
  defineServerProcess('api', 'dev.api'),
  defineServerProcess('worker', 'dev.worker'),
  defineServerProcess('receiver', 'dev.webhook_receiver'),
];
const PREVIEW_PROCESS = { name: 'preview', command: 'tsx dev/preview/serve.ts --static' };

interface StackOptions {
  /** Suffix of the database, and name of the directory under build/ that holds logs and files. */
  name: string;
  hasDemoData: boolean;
}

async function setIsolatedEnvironment(name: string, outputDirectory: string): Promise<void> {
  for (const variable of Object.keys(PORTS)) {
    process.env[variable] = String(await getPort());
  }
  process.env.DATABASE_URL = DATABASE_URL.replace(/(\?.*)?$/, `_${name}$1`);
  process.env.REDIS_KEY_PREFIX = `dropline-${name}:`;
  process.env.STORAGE_URL = path.join(outputDirectory, 'files');
  process.env.PUBLIC_URL = getLocalUrl(Number(process.env.API_PORT));
}

/** Calls `run` while a server and a preview are up, on free ports and with a new database. */
export async function runWithStack(
  { name, hasDemoData }: StackOptions,
  run: () => Promise<boolean>,
): Promise<boolean> {
  const problem = await findMissingPrerequisite();
  if (problem !== null) {
    console.error(problem);
    return false;
  }

  const outputDirectory = path.join(PROJECT_ROOT, 'build', name);
  mkdirSync(outputDirectory, { recursive: true });
  await setIsolatedEnvironment(name, outputDirectory);
  const logPath = path.join(outputDirectory, 'stack.log');
  const log = createWriteStream(logPath);

  // The bundle builds while the database is prepared.
  const preview = startProcesses([PREVIEW_PROCESS], log);
  if (!(await prepareDatabase(hasDemoData ? ['--reset'] : ['--reset', '--no-demo']))) {
    await preview.stop();
    return false;
  }
  const server = startProcesses(PROCESSES, log);
  try {
    await server.waitUntilReachable(`${getLocalUrl(Number(process.env.API_PORT))}/health`);
    await preview.waitUntilReachable(getLocalUrl(Number(process.env.PREVIEW_PORT)));
    return await run();
  } catch (error) {
    console.error(readFileSync(logPath, 'utf8'), error);
    return false;
  } finally {
    await Promise.all([server.stop(), preview.stop()]);
  }
}
