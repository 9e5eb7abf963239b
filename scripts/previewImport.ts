import {openAsBlob, statSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {Refusal} from '../domain/core/refusal';
import {dayAt} from '../domain/core/time';
import {openFile} from '../domain/imports/file/openFile';
import {recognize, whyUnrecognized} from '../domain/imports/recognize';
import {createI18n, word} from '../src/i18n/createI18n';

const i18n = createI18n('en');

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

preview(process.argv.slice(2)).then(
  result => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error instanceof Refusal ? word(i18n, error.key, error.params) : error.message);
    process.exitCode = 1;
  },
);
