// `npm run test:e2e [-- --dev-stack] [Playwright arguments]`
import { runCommand } from '../../../dev/processes';
import { runWithStack } from './stack';

async function runTests(args: string[]): Promise<boolean> {
  const playwrightArgs = args.filter(arg => arg !== '--dev-stack');
  const runPlaywright = () =>
    runCommand(['playwright', 'test', '--project=e2e', ...playwrightArgs]);

  return args.includes('--dev-stack')
    ? runPlaywright()
    : runWithStack({ name: 'e2e', hasDemoData: false }, runPlaywright);
}

void runTests(process.argv.slice(2)).then(hasPassed => process.exit(hasPassed ? 0 : 1));
