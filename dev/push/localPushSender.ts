import type {PushSender} from '../../functions/src/notifications/pushSender';
import {originOf} from '../stack/ports';
import {SEND_PATH} from './protocol';

export const localPushSender: PushSender = {
  async send(pushes) {
    const response = await fetch(originOf('phone') + SEND_PATH, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(pushes),
    });
    if (!response.ok) throw new Error(`The local push service answered ${response.status}.`);
    return response.json();
  },
};
