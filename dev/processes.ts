import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_ROOT, SERVER_ROOT } from './settings';

const POLL_INTERVAL_MS = 250;

export interface ProcessGroup {
  /** Resolves once every process has exited. The first to exit stops the others. */
  exited: Promise<void>;
  stop(): Promise<void>;
  /** Resolves when `url` answers with a 2xx status, and rejects if the group exits first. */
  waitUntilReachable(url: string): Promise<void>;
}

export function defineServerProcess(name: string, module: string): ConcurrentlyCommandInput {
  return { name, command: `poetry run python -m ${module}`, cwd: SERVER_ROOT };
}

/** Runs `command` with this process's terminal, and resolves to whether it succeeded. */
export async function runCommand(command: string[], cwd = PROJECT_ROOT): Promise<boolean> {
  const [program, ...args] = command;
  const [exitCode] = await once(spawn(program, args, { cwd, stdio: 'inherit' }), 'exit');
  return exitCode === 0;
}

/** Creates, migrates and seeds the database. The script itself prints why it failed. */
export function prepareDatabase(flags: string[]): Promise<boolean> {
  return runCommand(['poetry', 'run', 'python', '-m', 'dev.prepare', ...flags], SERVER_ROOT);
}

async function isReachable(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  await response?.body?.cancel();
  return response?.ok ?? false;
}

export function startProcesses(
  definitions: ConcurrentlyCommandInput[],
  outputStream: Writable,
): ProcessGroup {
  process.env.PYTHONUNBUFFERED = '1';
  const { commands, result } = concurrently(definitions, {
    cwd: PROJECT_ROOT,
    killOthersOn: ['success', 'failure'],
    prefix: 'name',
    prefixColors: ['auto'],
    padPrefix: true,
    outputStream,
  });
  let hasExited = false;
  const markExited = () => void (hasExited = true);
  const exited = result.then(markExited, markExited);

  return {
    exited,
    stop() {
      commands.forEach(command => command.kill('SIGTERM'));
      return exited;
    },
    async waitUntilReachable(url) {
      while (!(await isReachable(url))) {
        if (hasExited) {
          throw new Error(`A process exited before ${url} answered`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
  };
}
