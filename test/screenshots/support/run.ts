// `npm run screenshots [-- --dev-stack] [--small] [--no-axe] [area] [Playwright arguments]`
import { runCommand } from '../../../dev/processes';
import { runWithStack } from '../../e2e/support/stack';
import { writeContactSheets } from './contactSheets';

const OWN_FLAGS = ['--dev-stack', '--small', '--no-axe'];

async function captureScreenshots(args: string[]): Promise<boolean> {
  const project = args.includes('--small') ? 'screenshots-small' : 'screenshots';
  const playwrightArgs = args.filter(arg => !OWN_FLAGS.includes(arg));
  if (args.includes('--no-axe')) {
    process.env.SKIP_AXE = '1';
  }
  const runPlaywright = () =>
    runCommand(['playwright', 'test', `--project=${project}`, ...playwrightArgs]);

  const startedAt = new Date();
  const hasPassed = args.includes('--dev-stack')
    ? await runPlaywright()
    : await runWithStack({ name: 'screenshots', hasDemoData: true }, runPlaywright);
  const sheetPaths = await writeContactSheets(startedAt);
  console.log(['Contact sheets:', ...sheetPaths].join('\n  '));
  return hasPassed;
}

void captureScreenshots(process.argv.slice(2)).then(hasPassed => process.exit(hasPassed ? 0 : 1));
