import {openAsBlob, statSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {dayAt} from '../domain/core/time';
import {openFile} from '../domain/imports/file/openFile';
import {recognize, whyUnrecognized} from '../domain/imports/recognize';
import {word} from '../src/i18n/createI18n';
import {i18n, printOutcome} from './terminal';

async function preview([given, ...extra]: string[]): Promise<object> {
  if (!given || extra.length > 0) throw new Error('Usage: npm run -s preview-import -- FILE');
  // npm runs a script from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  if (!statSync(path, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`There is no file at ${path}.`);
  }
  const file = await openFile(new File([await openAsBlob(path)], basename(path)));
  const reading = recognize(file, dayAt(Date.now(), 'UTC'));
  if (!reading) throw whyUnrecognized(file);
  const problems = reading.problems.map(({row, column, key, params}) => ({
    row,
    column,
    message: word(i18n, key, params),
  }));
  return {kind: reading.kind, rows: reading.rows, problems};
}

printOutcome(preview(process.argv.slice(2)).then(result => JSON.stringify(result, null, 2)));
