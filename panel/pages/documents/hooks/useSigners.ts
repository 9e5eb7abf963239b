import {useMemo} from 'react';
import {isAskedToSign} from '../../../../domain/documents/records';
import {rollCall, type Answer, type RollCall} from '../../../../domain/receipts/rollCall';
import {useMembers} from '../../../../src/hooks/data/useDirectory';
import {useReceiptsFor} from '../../../../src/hooks/data/useReceiptsFor';
import {combine, type Loadable} from '../../../../src/lib/loadable';

export interface Signers extends RollCall {
  /** Those who signed but aren't asked now, such as people who have left. */
  others: Answer[];
}

export function useSigners(documentId: string, version: number): Loadable<Signers> {
  const people = useMembers();
  const receipts = useReceiptsFor('document', documentId);
  return useMemo(() => {
    const {data, ...state} = combine({people, receipts});
    if (!data) return {...state, data};
    const given = data.receipts.filter(receipt => receipt.version === version);
    const among = (asked: boolean): RollCall =>
      rollCall(
        data.people.filter(({active, grants}) => (active && isAskedToSign(grants)) === asked),
        given,
      );
    return {
      ...state,
      data: {...among(true), others: among(false).answers.filter(({receipt}) => receipt)},
    };
  }, [people, receipts, version]);
}
