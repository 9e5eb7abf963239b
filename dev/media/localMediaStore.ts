import {MediaRefused, type CreateMediaStore} from '../../src/device/ports/mediaStore';

export const remotePathOf = (uuid: string): string => `media/${uuid}`;

export function requireSuccess(status: number): void {
  if (status === 403) throw new MediaRefused('The media server refused.');
  if (status >= 300) throw new Error(`The media server answered ${status}.`);
}

/** The local media server's client, for wherever files are blobs: a browser, or Node. */
export const localMediaStore =
  (origin: string): CreateMediaStore =>
  user => {
    async function ask(path: string, init?: RequestInit): Promise<Response> {
      const response = await fetch(`${origin}/${path}`, {
        ...init,
        headers: {authorization: `Bearer ${await user.idToken()}`},
      });
      requireSuccess(response.status);
      return response;
    }
    return {
      async put(uuid, localUri) {
        await ask(remotePathOf(uuid), {method: 'PUT', body: await (await fetch(localUri)).blob()});
        return remotePathOf(uuid);
      },
      get: async path => URL.createObjectURL(await (await ask(path)).blob()),
    };
  };
