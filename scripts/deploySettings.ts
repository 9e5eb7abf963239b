import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseEnv} from 'node:util';
import {SETTING_NAMES} from '../src/services/firebase/settings';

const NEEDED: Record<string, readonly string[]> = {
  '.env': SETTING_NAMES,
  'functions/.env': ['WEB_API_KEY', 'PANEL_URL'],
};

/** What keeps a checkout from being deployed to a project. The Firebase CLI takes a blank as a value. */
export const settingProblems = (root: string, projectId: string | undefined): string[] =>
  Object.entries(NEEDED).flatMap(([file, names]) => {
    const path = join(root, file);
    const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
    const settings = parseEnv(text) as NodeJS.Dict<string>;
    const problems = names.filter(name => !settings[name]).map(name => `${file} needs ${name}.`);
    const named = settings.FIREBASE_PROJECT_ID;
    if (named && named !== projectId)
      problems.push(`${file} is for the project ${named}, and this deploy is to ${projectId}.`);
    return problems;
  });
