import {readFile} from 'node:fs/promises';
import {isDeepStrictEqual} from 'node:util';
import {shelfPath} from '../../dev/media/mediaShelf';
import {groupBy} from '../../domain/core/lists';
import {serveArrival} from '../../functions/src/serve';

const holds = (document, {fields}) =>
  Object.entries(fields).every(([name, value]) => isDeepStrictEqual(document[name], value));

async function everyDocument({db}, orgIds) {
  const names = [...(await db.listCollections()).map(collection => collection.id), 'messages'];
  const found = await Promise.all(
    names.map(name => db.collectionGroup(name).where('orgId', 'in', orgIds).get()),
  );
  return found.flatMap(({docs}) => docs);
}

/** Tells the server of every record twice more, and counts what the last telling changed. */
async function effectsOfRedelivery(server, orgIds, documents) {
  const deliver = async () => {
    for (const document of documents) await serveArrival(server, document);
    return (await everyDocument(server, orgIds))
      .filter(document => !document.get('ownerUid'))
      .map(({ref, updateTime}) => `${ref.path} ${updateTime.valueOf()}`);
  };
  const before = new Set(await deliver());
  return (await deliver()).filter(version => !before.has(version));
}

/** Holds the server against what the app said was saved. An action cut short may be there or not. */
export async function audit(server, orgIds, ledger) {
  const documents = await everyDocument(server, orgIds);
  const stored = new Map(documents.map(document => [document.ref.path, document.data()]));
  const byCollection = groupBy([...stored], ([path]) => path.split('/').at(-2));
  const findings = {
    lost: [],
    duplicated: await effectsOfRedelivery(server, orgIds, documents),
    misattributed: [],
  };

  for (const [path, actions] of groupBy(ledger, action => action.path)) {
    const lastSaved = actions.findLastIndex(action => action.saved);
    const [action, ...cutShort] = actions.slice(Math.max(lastSaved, 0));
    const {collection, scope, memberId, files = []} = action;
    const owner = {fields: {orgId: scope.orgId, ownerUid: scope.uid, memberId}};
    const paths = [path, ...files.map(file => `files/${file.id}`)];

    findings.misattributed.push(
      ...paths.filter(each => stored.has(each) && !holds(stored.get(each), owner)),
    );
    const copies = collection.replaceable
      ? []
      : (byCollection.get(collection.name) ?? []).filter(([, document]) => holds(document, action));
    if (copies.length > 1) findings.duplicated.push(path);
    if (lastSaved < 0) continue;

    if (![action, ...cutShort].some(version => holds(stored.get(path) ?? {}, version)))
      findings.lost.push(path);
    for (const {id, content} of files) {
      const arrived =
        stored.get(`files/${id}`)?.remotePath && (await readFile(shelfPath(id), 'utf8'));
      if (arrived !== content) findings.lost.push(`files/${id}`);
    }
  }
  return findings;
}
