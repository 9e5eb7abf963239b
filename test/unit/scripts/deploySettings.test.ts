import {cpSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {settingProblems} from '../../../scripts/deploySettings';

let root;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'vanward-'));
  cpSync('functions/.env.example', join(root, 'functions/.env'));
});
afterEach(() => rmSync(root, {recursive: true}));

test('a setting that is missing or left blank is named', () => {
  expect(settingProblems(root, 'first-light')).toEqual([
    '.env needs FIREBASE_PROJECT_ID.',
    '.env needs FIREBASE_API_KEY.',
    '.env needs PANEL_URL.',
    'functions/.env needs WEB_API_KEY.',
    'functions/.env needs PANEL_URL.',
  ]);
});

test('whole settings pass for their own project only', () => {
  const url = 'PANEL_URL=https://panel.example';
  writeFileSync(join(root, '.env'), `FIREBASE_PROJECT_ID=staging\nFIREBASE_API_KEY=key\n${url}`);
  writeFileSync(join(root, 'functions/.env'), `WEB_API_KEY=key\n${url}`);
  expect(settingProblems(root, 'staging')).toEqual([]);
  expect(settingProblems(root, 'live')).toEqual([
    '.env is for the project staging, and this deploy is to live.',
  ]);
});
