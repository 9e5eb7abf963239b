import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';
import react from '@vitejs/plugin-react';
import {build as bundle} from 'esbuild';
import {build as buildPages} from 'vite';
import {SETTING_NAMES} from '../src/services/firebase/settings';
import {functionsBundle} from './functionsBundle';

const MAX_BYTECODE_MEGABYTES = 9;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function requireOnlyShipped(sources: Iterable<string>): void {
  const strays = [...sources].filter(source => /^(dev|test|bench)\//.test(relative('.', source)));
  if (strays.length > 0) throw new Error(`A release may not hold ${strays.join(', ')}.`);
}

let metroCacheIsFresh = false;

function phone(platform: 'android' | 'ios'): string {
  const folder = `build/${platform}`;
  const [script, map, bytecode] = ['js', 'js.map', 'hbc'].map(
    ending => `${folder}/index.${ending}`,
  ) as [string, string, string];
  mkdirSync(folder, {recursive: true});
  execFileSync('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${folder}`,
    // Metro's cache survives a change of Babel's configuration, and then yields a broken bundle.
    ...(metroCacheIsFresh ? [] : ['--reset-cache']),
  ]);
  metroCacheIsFresh = true;
  const {sections}: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(map, 'utf8'),
  );
  requireOnlyShipped(sections.flatMap(section => section.map.sources));
  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    script,
  ]);
  const megabytes = statSync(bytecode).size / 1e6;
  if (megabytes > MAX_BYTECODE_MEGABYTES)
    throw new Error(`${bytecode} is ${megabytes} MB; the limit is ${MAX_BYTECODE_MEGABYTES}.`);
  return `${bytecode}, ${megabytes.toFixed(1)} MB`;
}

const TARGETS: Record<string, () => string | Promise<string>> = {
  async functions() {
    const outfile = 'functions/lib/index.js';
    const {metafile} = await bundle({
      ...functionsBundle('functions/src/index.ts', outfile),
      metafile: true,
    });
    requireOnlyShipped(Object.keys(metafile.inputs));
    return outfile;
  },
  async panel() {
    await buildPages({
      configFile: false,
      root: 'panel',
      envDir: '..',
      envPrefix: [...SETTING_NAMES],
      logLevel: 'error',
      plugins: [
        react(),
        {
          name: 'only-shipped',
          buildEnd() {
            requireOnlyShipped(this.getModuleIds());
          },
        },
      ],
      build: {outDir: '../build/panel', emptyOutDir: true},
    });
    return 'build/panel';
  },
  android: () => phone('android'),
  ios: () => phone('ios'),
};

async function build(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(TARGETS)) {
    const target = TARGETS[name];
    if (!target)
      throw new Error(
        `There is no target "${name}". Choose from: ${Object.keys(TARGETS).join(', ')}.`,
      );
    console.log(`${name}: ${await target()}`);
  }
}

void build(process.argv.slice(2));
