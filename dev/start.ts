// `npm run dev [-- --reset] [--no-demo] [--no-metro] [--no-simulator]`
import { findMissingPrerequisite, findPortConflict } from './prerequisites';
import { defineServerProcess, prepareDatabase, startProcesses } from './processes';
import { DATABASE_URL, getLocalUrl, PORTS, REDIS_URL } from './settings';

const API_URL = getLocalUrl(PORTS.API_PORT);
const PREVIEW_URL = getLocalUrl(PORTS.PREVIEW_PORT);

const PROCESSES = [
  defineServerProcess('api', 'dev.api'),
  defineServerProcess('worker', 'dev.worker'),
  defineServerProcess('receiver', 'dev.webhook_receiver'),
  { name: 'preview', command: 'tsx dev/preview/serve.ts' },
];
/** Each key is the flag that leaves the process out. */
const OPTIONAL_PROCESSES = {
  '--no-metro': {
    name: 'metro',
    command: `react-native start --no-interactive --port ${PORTS.METRO_PORT}`,
  },
  '--no-simulator': defineServerProcess('simulator', 'dev.simulator'),
};

const ADDRESSES = {
  'Browser preview': PREVIEW_URL,
  API: API_URL,
  'Caught e-mail': `${API_URL}/dev/mail?to=ADDRESS`,
  'Webhook receiver': getLocalUrl(PORTS.RECEIVER_PORT),
  'Metro for phones': `${getLocalUrl(PORTS.METRO_PORT)} (npm run android, npm run ios)`,
  'Demo logins': 'dev/demo-accounts.json',
};

function printAddresses(): void {
  const lines = Object.entries(ADDRESSES).map(([name, url]) => `  ${name.padEnd(18)}${url}`);
  console.log(['', 'Dropline is running. Press Ctrl-C to stop it.', ...lines, ''].join('\n'));
}

async function startDevelopment(flags: string[]): Promise<boolean> {
  const problem = (await findMissingPrerequisite()) ?? (await findPortConflict(PORTS));
  if (problem !== null) {
    console.error(problem);
    return false;
  }

  Object.assign(process.env, PORTS, { DATABASE_URL, REDIS_URL });
  if (!(await prepareDatabase(flags.filter(flag => !(flag in OPTIONAL_PROCESSES))))) {
    return false;
  }

  let wasInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (wasInterrupted = true));
  }
  const optionalProcesses = Object.entries(OPTIONAL_PROCESSES)
    .filter(([flag]) => !flags.includes(flag))
    .map(([, definition]) => definition);
  const group = startProcesses([...PROCESSES, ...optionalProcesses], process.stdout);
  await Promise.all([`${API_URL}/health`, PREVIEW_URL].map(group.waitUntilReachable)).then(
    printAddresses,
    error => console.error(error.message),
  );
  await group.exited;
  return wasInterrupted;
}

void startDevelopment(process.argv.slice(2)).then(hasSucceeded => {
  process.exitCode = hasSucceeded ? 0 : 1;
});
