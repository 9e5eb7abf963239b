import type {Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {useCompany} from '../../context/CompanyContext';
import {useFirst} from '../data/useRecord';
import {useEnqueue, usePending} from './useOutbox';
import {useShowError} from '../useAction';
import type {Loadable} from '../../lib/loadable';
import type {Outgoing} from '../../services/outbox/outbox';

interface OwnRecord<T extends OwnedRecord> extends Loadable<T | null> {
  save(fields: Outgoing<T>['fields']): void;
}

/** The one record that a member keeps in a collection, as they last saved it on any phone. */
export function useOwnRecord<T extends OwnedRecord>(collection: Collection<T>): OwnRecord<T> {
  const {me} = useCompany();
  const enqueue = useEnqueue();
  const showError = useShowError();
  const stored = useFirst({collection, where: [['memberId', '==', me.id]]});
  const unsent = usePending(collection).find(record => !record.refused);
  return {
    ...stored,
    ...(unsent && {data: unsent, status: 'ready'}),
    save: fields => void enqueue({collection, id: me.id, fields}).catch(showError),
  };
}
