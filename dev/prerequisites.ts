import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { DATABASE_URL, REDIS_URL, SERVER_ROOT } from './settings';

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns one line that names the first missing prerequisite of the server, or null. */
export async function findMissingPrerequisite(): Promise<string | null> {
  const importCheck = spawnSync('poetry', ['run', 'python', '-c', 'import fastapi'], {
    cwd: SERVER_ROOT,
  });
  if (importCheck.error) {
    return 'Poetry is not on PATH. Install it: https://python-poetry.org/docs/#installation';
  }
  if (importCheck.status !== 0) {
    return "The server's packages are missing. Run: poetry -C server install";
  }

  const services = [
    { name: 'PostgreSQL', variable: 'DATABASE_URL', url: DATABASE_URL, defaultPort: 5432 },
    { name: 'Redis', variable: 'REDIS_URL', url: REDIS_URL, defaultPort: 6379 },
  ];
  for (const { name, variable, url, defaultPort } of services) {
    // A URL without a host names a Unix socket, which the server checks when it connects.
    const address = URL.parse(url);
    const port = Number(address?.port || defaultPort);
    if (address?.hostname && !(await isListening(address.hostname, port))) {
      return `${name} is not running at ${address.hostname}:${port}. Start it, or set ${variable}.`;
    }
  }
  return null;
}

export async function findPortConflict(ports: Record<string, number>): Promise<string | null> {
  for (const [variable, port] of Object.entries(ports)) {
    if (await isListening('127.0.0.1', port)) {
      return `Port ${port} is in use. Free it, or set ${variable}.`;
    }
  }
  return null;
}
