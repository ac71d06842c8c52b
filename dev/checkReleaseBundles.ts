// Builds the iOS and Android release bundles, checks their sources, and compiles them with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './settings';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'release');
const DEVELOPMENT_SOURCE = /^(dev|test|node_modules\/(leaflet|react-dom|react-native-web))\//;

function run(program: string, ...args: string[]): void {
  const env = { DROPLINE_API_URL: 'https://api.dropline.example', ...process.env };
  execFileSync(program, args, { cwd: PROJECT_ROOT, env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function compileWithHermes(bundlePath: string, bytecodePath: string): void {
  const directory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const hermesc = require.resolve(`hermes-compiler/hermesc/${directory}/hermesc`);
  const args = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  // The Linux compiler is published for x86-64 only.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    run('qemu-x86_64', hermesc, ...args);
  } else {
    run(hermesc, ...args);
  }
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const [mapPath, bytecodePath] = [`${bundlePath}.map`, `${bundlePath}.hbc`];
  run(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${mapPath}`,
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }

  compileWithHermes(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkBundle);
