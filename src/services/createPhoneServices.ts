import type {FileStore} from '../device/ports/fileStore';
import {liveUid} from './account/session';
import {createServices, type Platform, type Services} from './createServices';
import {LocalFiles} from './files/localFiles';
import {createFirestoreTransport} from './outbox/firestoreTransport';
import {Outbox} from './outbox/outbox';
import {Sender} from './outbox/sender';

export interface PhoneServices extends Services {
  outbox: Outbox;
  localFiles: LocalFiles;
}

/** The shared services, and what a phone adds in order to work without signal. */
export function createPhoneServices(
  platform: Platform & {files: FileStore; uptime(): number},
): PhoneServices {
  const services = createServices(platform, (): boolean =>
    outbox.items.get().some(item => !item.recordSent),
  );
  const {session, connection, firebase, media, report} = services;
  const localFiles = new LocalFiles(platform.files);
  const outbox = new Outbox(platform.storage, localFiles, report, platform.uptime);
  const transport = createFirestoreTransport(firebase.lite, platform.uptime);
  const sender = new Sender({outbox, transport, media, localFiles, connection, report});

  return {
    ...services,
    outbox,
    localFiles,
    start() {
      const stops = [
        session.state.subscribe(state => {
          sender.sendAs(liveUid(state));
          localFiles.tidy(state.phase === 'signedIn' ? state.uid : null).catch(report);
        }),
        outbox.items.subscribe(items => {
          for (const collection of new Set(items.map(item => item.collection)))
            services.data.wake(collection);
        }),
        sender.start(),
        services.start(),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
