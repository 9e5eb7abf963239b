import type {MediaStore} from '../../src/device/ports/mediaStore';

export interface MediaStoreRig {
  /** The store as the file's owner, as someone who may read its record, and as someone who may not. */
  owner: MediaStore;
  reader: MediaStore;
  stranger: MediaStore;
  /** Creates `files/{uuid}` for the owner. Gives the UUID and the path that `put` would return. */
  newFileRecord(): Promise<{uuid: string; path: string}>;
  writeLocal(content: string): string | Promise<string>;
  readLocal(uri: string): Promise<string>;
  /** Starts the owner's upload, and drops the connection halfway. */
  putAndCut(uuid: string, content: string): Promise<void>;
}

/** What Vanward relies on in any `MediaStore`. Call it from a Jest test with a rig for yours. */
export function mediaStoreContract(createRig: () => Promise<MediaStoreRig>) {
  let rig: MediaStoreRig;
  beforeAll(async () => void (rig = await createRig()));

  const put = async (store: MediaStore, uuid: string, content: string) =>
    store.put(uuid, await rig.writeLocal(content));
  const get = async (store: MediaStore, path: string) => rig.readLocal(await store.get(path));

  test('the owner and a reader of the record get what was put', async () => {
    const {uuid, path} = await rig.newFileRecord();
    expect(path).toMatch(new RegExp(`^([-\\w]{1,60}/){0,5}${uuid}$`));
    expect(await put(rig.owner, uuid, 'front of the van')).toBe(path);
    expect([await get(rig.owner, path), await get(rig.reader, path)]).toEqual([
      'front of the van',
      'front of the van',
    ]);
  });

  test('a retry overwrites under the same path', async () => {
    const {uuid} = await rig.newFileRecord();
    const path = await put(rig.owner, uuid, 'the photo');
    expect(await put(rig.owner, uuid, 'the photo')).toBe(path);
    expect(await get(rig.reader, path)).toBe('the photo');
  });

  test('only the owner puts a file', async () => {
    const {uuid, path} = await rig.newFileRecord();
    await put(rig.owner, uuid, 'genuine');
    await expect(put(rig.reader, uuid, 'forged')).rejects.toMatchObject({
      code: 'permission-denied',
    });
    expect(await get(rig.reader, path)).toBe('genuine');
  });

  test('someone who may not read the record does not get the file', async () => {
    const {uuid, path} = await rig.newFileRecord();
    await put(rig.owner, uuid, 'private');
    await expect(rig.stranger.get(path)).rejects.toMatchObject({code: 'permission-denied'});
  });

  test('a cut upload leaves nothing readable, and harms no whole one', async () => {
    const {uuid, path} = await rig.newFileRecord();
    const content = 'pixel'.repeat(50_000);
    await rig.putAndCut(uuid, content);
    await expect(rig.reader.get(path)).rejects.toThrow();

    await put(rig.owner, uuid, content);
    await rig.putAndCut(uuid, content);
    expect(await get(rig.reader, path)).toBe(content);
  });
}
