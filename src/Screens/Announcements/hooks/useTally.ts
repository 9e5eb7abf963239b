import {useMemo} from 'react';
import {audiences, tallyOf, type Tally} from '../../../../domain/announcements/records';
import {useMembers} from '../../../hooks/data/useDirectory';
import {useReceiptsFor} from '../../../hooks/data/useReceiptsFor';
import {useRecord} from '../../../hooks/data/useRecord';
import {combine, type Loadable} from '../../../lib/loadable';

export interface PolicyTally extends Tally {
  remindedAt: number | null;
}

export function useTally(announcementId: string): Loadable<PolicyTally> {
  const audience = useRecord(audiences, announcementId);
  const people = useMembers();
  const given = useReceiptsFor('announcement', announcementId);
  return useMemo(() => {
    const {data, ...state} = combine({audience, people, given});
    if (!data?.audience) return {...state, data: undefined};
    const tally = tallyOf(data.audience, people.byId, data.given);
    return {...state, data: {...tally, remindedAt: data.audience.remindedAt}};
  }, [audience, people, given]);
}
