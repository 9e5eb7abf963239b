import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {dependencies} from '../package.json';

type Linked = Record<string, {platforms: Record<string, unknown>} | undefined>;

// Autolinking and codegen are the native build steps that run without Xcode or the Android SDK.
const linked: Linked = JSON.parse(
  execFileSync('react-native', ['config'], {encoding: 'utf8'}),
).dependencies;
const native = Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`));
const unlinked = native.filter(
  name => !linked[name]?.platforms.android || !linked[name].platforms.ios,
);
if (unlinked.length > 0) throw new Error(`Not linked on both platforms: ${unlinked.join(', ')}.`);

execFileSync('react-native', ['codegen', '--platform=all', '--outputPath=build/codegen']);
console.log(`${native.length} native libraries link on Android and iOS, and codegen passes.`);
