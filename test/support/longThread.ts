import {storeHistory} from '../../dev/sample/chatting';
import {MINUTE} from '../../domain/core/time';

/** Stores "Message 1" to "Message n", a minute apart and ending a minute ago. */
export function fillThread(company, sender, channelId, length) {
  const start = Date.now() - length * MINUTE;
  const lines = Array.from({length}, (_, n) => [start + n * MINUTE, sender, `Message ${n + 1}`]);
  return storeHistory(company, channelId, lines);
}
