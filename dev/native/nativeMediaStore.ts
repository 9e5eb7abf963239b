import BlobUtil from 'react-native-blob-util';
import {toPath, toUri} from '../../src/device/native/files';
import type {CreateMediaStore} from '../../src/device/ports/mediaStore';
import {remotePathOf, requireSuccess} from '../media/localMediaStore';

/** The local media server's client for a real phone, which streams files from and to its disk. */
export const nativeMediaStore =
  (origin: string): CreateMediaStore =>
  user => {
    const headers = async (): Promise<Record<string, string>> => ({
      Authorization: `Bearer ${await user.idToken()}`,
      'Content-Type': 'application/octet-stream',
    });
    return {
      async put(uuid, localUri) {
        const path = remotePathOf(uuid);
        const response = await BlobUtil.fetch(
          'PUT',
          `${origin}/${path}`,
          await headers(),
          BlobUtil.wrap(toPath(localUri)),
        );
        requireSuccess(response.info().status);
        return path;
      },
      async get(path) {
        const response = await BlobUtil.config({fileCache: true}).fetch(
          'GET',
          `${origin}/${path}`,
          await headers(),
        );
        requireSuccess(response.info().status);
        return toUri(response.path());
      },
    };
  };
