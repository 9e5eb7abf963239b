import {useMemo} from 'react';
import {isAskedToSign} from '../../../../domain/documents/records';
import {
  receiptsFor,
  rollCall,
  type Answer,
  type RollCall,
} from '../../../../domain/receipts/rollCall';
import {useMembers} from '../../../../src/hooks/data/useDirectory';
import {useList} from '../../../../src/hooks/data/useList';
import {combine, type Loadable} from '../../../../src/lib/loadable';

interface Signers extends RollCall {
  /** Those who signed but aren't asked now, such as people who have left. */
  others: Answer[];
}

export function useSigners(documentId: string, version: number): Loadable<Signers> {
  const people = useMembers();
  const {collection, where = []} = receiptsFor('document', documentId);
  const receipts = useList({
    collection,
    where: [...where, ['version', '==', version]],
    byChange: true,
  });
  return useMemo(() => {
    const {data, ...state} = combine({people, receipts});
    if (!data) return {...state, data};
    const among = (asked: boolean): RollCall =>
      rollCall(
        data.people.filter(({active, grants}) => (active && isAskedToSign(grants)) === asked),
        data.receipts,
      );
    return {
      ...state,
      data: {...among(true), others: among(false).answers.filter(({receipt}) => receipt)},
    };
  }, [people, receipts]);
}
