import {isDoubleScan} from '../../../domain/timeclock/judge';
import {punches, type Punch} from '../../../domain/timeclock/punches';
import {useEnqueue} from '../outbox/useOutbox';
import {useOnline} from '../useOnline';
import {useMyClock} from './useMyClock';

type MakePunch = (
  punch: Pick<Punch, 'type'> & Partial<Pick<Punch, 'at' | 'qrValue'>>,
) => Promise<string>;

/** Saves a punch and resolves to its id. A double scan gets the id of the first, and saves nothing. */
export function usePunch(): MakePunch {
  const enqueue = useEnqueue();
  const offline = !useOnline();
  const {entries, unjudged} = useMyClock();
  return async ({type, at = Date.now(), qrValue = null}) => {
    const previous = entries.at(-1);
    // A scan of another poster may be the one that the server accepts.
    const unsure = previous && unjudged.get(previous.id);
    const sameCode = !unsure || unsure.qrValue === qrValue;
    if (previous && sameCode && isDoubleScan({type, at}, previous)) return previous.id;
    return enqueue({collection: punches, fields: {type, at, qrValue, offline, phoneSentAt: null}});
  };
}
