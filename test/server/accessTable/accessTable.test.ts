import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {Timestamp} from 'firebase-admin/firestore';
import {deleteDoc, doc, getDoc, setDoc, updateDoc} from 'firebase/firestore';
import {RESOURCES} from '../../../domain/access/permissions';
import {members} from '../../../domain/access/records';
import {collectionPath, serverTimeFields} from '../../../domain/core/collection';
import {Refusal} from '../../../domain/core/refusal';
import {handlers, serveCall} from '../../../functions/src/serve';
import {createTeam} from '../../support/team';
import {firestoreWith, isAllowed, ownedBy} from '../support/rules';
import {rows} from './rows';
import {PERSONAS} from './table';

const collectionRows = rows.flatMap(area => area.collections ?? []);
const callableRows = rows.flatMap(area => area.callables ?? []);
const TURNED_AWAY = [
  'common:errors.denied',
  'common:errors.signedOut',
  'common:errors.secondFactorNeeded',
];

let team, callers, clients;

// Changes the member document alone, so that the person's token is still live.
const setActive = (person, active) =>
  team.company.change(change =>
    change.update(members, person.id, {active, deactivatedAt: active ? null : 1}),
  );

beforeAll(async () => {
  const other = await createTeam();
  team = await createTeam();
  const tokenOf = person => team.company.callerOf(person);
  const leaver = await team.hire('Lee Left', 'owner');
  callers = {
    self: await tokenOf(team.driver),
    colleague: await tokenOf(team.colleague),
    dispatcher: await tokenOf(team.dispatcher),
    manager: await tokenOf(await team.hire('Mia Moss', 'manager')),
    owner: await tokenOf(team.owner),
    ownerWithoutFactor: await tokenOf({...team.owner, factor: undefined}),
    ownerWithOtherFactor: await tokenOf({...team.owner, factor: {id: 'enrolled-by-a-thief'}}),
    deactivated: await tokenOf(leaver),
    otherOwner: await tokenOf(other.owner),
    nobody: undefined,
  };
  await setActive(leaver, false);
  clients = Object.fromEntries(PERSONAS.map(persona => [persona, firestoreWith(callers[persona])]));
});

async function who(attempt, personas = PERSONAS) {
  const allowed = [];
  for (const persona of personas) if (await attempt(persona)) allowed.push(persona);
  return allowed.sort();
}

test.each(collectionRows.map(row => [`${row.collection.name} ${row.about ?? ''}`, row]))(
  'who reads and writes %s',
  async (_name, {collection, example, readers, owned}) => {
    const {company, driver} = team;
    const {id, under, ...fields} = await example(team);
    const path = `${collectionPath(collection, under)}/${id}`;
    const whoMay = (request, personas) =>
      who(persona => isAllowed(request(doc(clients[persona], path))), personas);
    const write = ref => setDoc(ref, ownedBy(company, driver, collection, fields));

    expect(await whoMay(write, PERSONAS.toReversed())).toEqual(owned ? ['self'] : []);
    if (!owned) {
      const stamps = Object.fromEntries(
        serverTimeFields(collection).map(field => [field, Timestamp.now()]),
      );
      await company.server.db
        .doc(path)
        .set({...fields, ...stamps, orgId: company.orgId}, {merge: true});
    }
    expect(await whoMay(getDoc)).toEqual(readers.toSorted());
    expect(await whoMay(write)).toEqual(collection.replaceable ? ['self'] : []);
    expect(await whoMay(ref => updateDoc(ref, {plan: 'premium'}))).toEqual([]);
    expect(await whoMay(deleteDoc)).toEqual([]);

    await setActive(driver, false);
    const afterLeaving = await whoMay(getDoc, ['self']).finally(() => setActive(driver, true));
    expect(afterLeaving).toEqual(collection.name === 'accounts' ? ['self'] : []);
  },
);

test.each(callableRows.map(row => [row.callable.name, row]))('who calls %s', async (name, row) => {
  const isLetIn = async persona => {
    const envelope = {
      name,
      orgId: team.company.orgId,
      requestId: randomUUID(),
      input: (await row.input?.(team)) ?? null,
    };
    try {
      await serveCall(team.company.server, envelope, callers[persona]);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return !TURNED_AWAY.includes(error.key);
    }
  };
  expect(await who(isLetIn)).toEqual(row.callers.toSorted());
});

describe('the table is whole', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const found = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

  test('every collection has a row', () => {
    const source = ['domain', 'functions/src']
      .flatMap(folder => readdirSync(folder, {recursive: true}).map(file => `${folder}/${file}`))
      .filter(file => file.endsWith('.ts'))
      .map(file => readFileSync(file, 'utf8'))
      .join('');
    const names = [
      ...found(rules, /match \S*\/(\w+)\/\{\w+\} \{/g),
      ...found(source, /defineCollection\S*\(\{\s*name: '(\w+)'/g),
      ...found(source, /\.collection\('(\w+)'\)/g),
    ];
    expect(new Set(collectionRows.map(row => row.collection.name))).toEqual(new Set(names));
  });

  test('every callable has a row, and a name of its own', () => {
    const names = [...new Set(callableRows.map(row => row.callable.name))];
    expect(names.sort()).toEqual(handlers.map(handler => handler.callable.name).sort());
  });

  test('the rules and the domain number the resources alike', () => {
    const inRules = [...rules.matchAll(/function ([A-Z_]+)\(\) \{ return (\d+); \}/g)].map(
      ([, name, position]) => [name.replace('_', ''), Number(position)],
    );
    expect(inRules).toEqual(
      RESOURCES.map((resource, index) => [resource.toUpperCase(), index + 1]),
    );
  });
});
