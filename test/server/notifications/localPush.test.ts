import {randomUUID} from 'node:crypto';
import {askGateway} from '../../../dev/page/askGateway';
import {createLocalPushGateway} from '../../../dev/push/localPushGateway';
import {localPushSender} from '../../../dev/push/localPushSender';
import {TRAY_PATH} from '../../../dev/push/protocol';
import {originOf} from '../../../dev/stack/ports';
import {describePushContract} from '../../contracts/push';

describePushContract('The local pair @dispatch', () => {
  const gateway = createLocalPushGateway(originOf('phone'));
  return {
    gateway,
    sender: localPushSender,
    deadToken: randomUUID,
    async tap({title}) {
      const tray = `${originOf('phone')}${TRAY_PATH}?token=${await gateway.register()}`;
      const {id} = (await askGateway(tray)).find(entry => entry.title === title);
      await askGateway(tray, {tap: id});
    },
  };
});
