import type {BuildOptions} from 'esbuild';

/** One file with the domain inside, so that its folder deploys with only Firebase to install. */
export const functionsBundle = (entry: string, outfile: string): BuildOptions => ({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'error',
});
