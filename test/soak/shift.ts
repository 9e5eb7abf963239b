import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {memberIdOf} from '../../domain/access/records';
import {collectionPath} from '../../domain/core/collection';
import {HOUR} from '../../domain/core/time';
import {isSynced, MAX_TRIES} from '../../src/services/outbox/item';
import {ACTIONS} from './actions';

const MISHAP_ODDS = 0.2;
const RECOVERY_ODDS = 0.25;

const MISHAPS = {
  'airplane mode': ({phone}) => phone.setLink('down'),
  'dead link': ({phone}) => phone.setLink('dead'),
  'app killed': ({phone, dice}) => (phone.writesBeforeKill = dice.below(8)),
  'full disk': ({phone}) => (phone.diskFull = true),
  'corrupt entry': ({phone}) =>
    phone.storage.setItem(`outbox/${randomUUID()}`, '{"format":1,"id":"to'),
  'clock jump': ({clock, dice}) => (clock.offset = (dice.below(96) - 48) * HOUR),
  'company switch': ({places}) => places.reverse(),
  async 'sign-out'({phone, users}) {
    [phone.user] = users.reverse();
    await phone.whileAlive(() => phone.app.session.signOut());
    if (!phone.life.over) await phone.signIn();
  },
};

/** Two people share one phone across two companies, while things go wrong. */
export async function work(shift, count) {
  const {phone, dice, places, ledger, note} = shift;
  const turnsTaken = new Map();
  for (let done = 0; done < count;) {
    if (dice.chance(RECOVERY_ODDS)) {
      phone.diskFull = false;
      phone.setLink('up');
    }
    if (dice.chance(MISHAP_ODDS)) {
      const [name, befall] = dice.pick(Object.entries(MISHAPS));
      note(name);
      await befall(shift);
    }
    await phone.relaunchIfKilled();

    const {app, user} = phone;
    const scope = {uid: user.uid, orgId: places[0].company.orgId};
    const memberId = memberIdOf(scope.orgId, user.uid);
    const nth = kind =>
      turnsTaken
        .set(memberId + kind, (turnsTaken.get(memberId + kind) ?? -1) + 1)
        .get(memberId + kind);
    const act = async () => {
      const made = await dice.pick(Object.values(ACTIONS))({
        app,
        user,
        scope,
        memberId,
        dice,
        nth,
        place: places[0],
        serial: shift.nextSerial(),
      });
      if (!made) return false;
      const outgoing = {id: randomUUID(), ...made};
      const action = {
        ...outgoing,
        scope,
        memberId,
        saved: false,
        path: `${collectionPath(made.collection, made.parentId)}/${outgoing.id}`,
      };
      ledger.push(action);
      await app.outbox.add(scope, outgoing);
      return (action.saved = true);
    };
    const saved = await phone.whileAlive(act).catch(error => {
      if (!phone.diskFull) throw error;
    });
    if (saved) done += 1;
    await sleep(dice.below(80));
  }
}

/** Each person signs in once more and waits on the faulty link, tapping Retry where it shows. */
export async function finish({phone, users}) {
  phone.diskFull = false;

  phone.setLink('up');
  for (const user of users) {
    phone.user = user;
    phone.life.end();
    await phone.relaunchIfKilled();
    const {outbox} = phone.app;
    await outbox.load();
    const waiting = () =>
      outbox.items.get().filter(item => item.uid === user.uid && !isSynced(item) && !item.refusal);
    for (let patience = 3000; waiting().length > 0 && patience > 0; patience -= 1) {
      for (const item of waiting()) if (item.tries >= MAX_TRIES) await outbox.retry(item.id);
      if (patience % 10 === 0) {
        // Returning signal cuts a backoff short.
        phone.setLink('down');
        await phone.app.connection.check();
        phone.setLink('up');
      }
      await sleep(100);
    }
  }
  await sleep(1500);
  await phone.app.quit();
  phone.link.close();
}
