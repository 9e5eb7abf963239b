// Firestore counts index entries toward a commit's limit. The emulator doesn't, so this follows
// the published storage sizes.
import {fieldOverrides, indexes} from '../../../firestore.indexes.json';
import {sum} from '../../../domain/core/numbers';

export const MAX_COMMIT_BYTES = 10 * 2 ** 20;
const OVERHEAD = 32;

const isMap = value =>
  typeof value === 'object' && value && !Array.isArray(value) && !value.toMillis;

function sizeOf(value) {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (Array.isArray(value)) return sum(value.map(sizeOf));
  if (isMap(value)) return sizeOf(Object.entries(value));
  return value === null || typeof value === 'boolean' ? 1 : 8;
}

const fieldsIn = (map, prefix = '') =>
  Object.entries(map).flatMap(([name, value]) => [
    [prefix + name, value],
    ...(isMap(value) ? fieldsIn(value, `${prefix}${name}.`) : []),
  ]);

/** What creating this document adds to a commit. */
export function commitBytesOf(snapshot) {
  const [collection, fields] = [snapshot.ref.parent.id, snapshot.data()];
  const name = sizeOf([collection, snapshot.id]) + 16;
  const isOwn = ({collectionGroup}) => collectionGroup === collection;
  const overrideOf = path => fieldOverrides.filter(isOwn).find(each => each.fieldPath === path);
  const single = fieldsIn(fields).map(([path, value]) => {
    const entries = (overrideOf(path.split('.')[0]) ?? overrideOf('*'))?.indexes.length ?? 2;
    return entries * (name + sizeOf([collection, path, value]) + OVERHEAD);
  });
  const composite = indexes
    .filter(isOwn)
    .filter(index => index.fields.every(each => !each.arrayConfig || fields[each.fieldPath].length))
    .map(index => name + sizeOf(index.fields.map(each => fields[each.fieldPath])) + OVERHEAD);
  return sum([name + sizeOf(fields) + OVERHEAD, ...single, ...composite]);
}
