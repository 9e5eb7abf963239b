// The emulator enforces no indexes, but reports the ones that the tests' queries would have needed.
import {readFileSync, writeFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {PROJECT_ID} from '../dev/project';
import {originOf} from '../dev/stack/ports';

const FILE = 'firestore.indexes.json';

async function checkIndexes() {
  const usage = `emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;
  const {reports} = await (await fetch(`${originOf('firestore')}/${usage}`)).json();
  const used = reports
    .map(({index: {name, queryScope, fields}}) => ({
      collectionGroup: name.split('/').at(-3),
      queryScope,
      fields: fields.filter(field => field.fieldPath !== '__name__'),
    }))
    .filter(index => index.fields.length > 1);
  const declared = JSON.parse(readFileSync(FILE, 'utf8'));
  const missing = used.filter(
    index => !declared.indexes.some(each => isDeepStrictEqual(each, index)),
  );

  if (process.env.ADD_INDEXES) {
    declared.indexes = [...declared.indexes, ...missing].sort((a, b) =>
      a.collectionGroup.localeCompare(b.collectionGroup),
    );
    writeFileSync(FILE, JSON.stringify(declared));
  } else if (missing.length > 0) {
    console.error(`${FILE} lacks these. Run again with ADD_INDEXES=1 to add them.`);
    for (const index of missing) console.error(JSON.stringify(index));
    process.exit(1);
  }
  console.log(`${FILE} covers the ${used.length} indexes that the tests' queries used.`);
}

void checkIndexes();
