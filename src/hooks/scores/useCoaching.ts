import {useMemo} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {sendCoachingNote, type CoachingDraft} from '../../../domain/scores/callables';
import {coachingNeedsOf, type CoachingNeed} from '../../../domain/scores/coaching';
import {coachingNotes, type CoachingNote, type ScoreWeek} from '../../../domain/scores/records';
import {WEEKS_NEWEST_FIRST} from '../../../domain/scores/weeks';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useCall} from '../data/useCall';
import {useMembers} from '../data/useDirectory';
import {useList} from '../data/useList';
import {usePagedList, type Paged} from '../data/usePagedList';
import {useFirst} from '../data/useRecord';
import {useSchemaForm} from '../useSchemaForm';
import {useStanding} from './useStanding';

type Options = {value: string; label: string}[];

/** Newest first: everyone's, or one member's. */
export const useCoachingNotes = (firstPage: number, memberId?: string): Paged<CoachingNote> =>
  usePagedList(
    {
      collection: coachingNotes,
      where: memberId ? [['memberId', '==', memberId]] : [],
      orderBy: [['sentAt', 'desc']],
    },
    firstPage,
  );

export function useCoachingNeeds(week: ScoreWeek): Loadable<CoachingNeed[]> {
  const {data, ...state} = combine({
    standing: useStanding(week),
    notes: useList({collection: coachingNotes, where: [['weekStart', '==', week.weekStart]]}),
  });
  const {standing, notes} = data ?? {};
  const needs = useMemo(() => {
    const coachedIds = new Set(notes?.map(note => note.memberId));
    return standing && coachingNeedsOf(standing.places, standing.goals, coachedIds);
  }, [standing, notes]);
  return {...state, data: needs};
}

/** Anyone else who is active, since dispatchers and managers drive too. */
export function useRecipients(): Options {
  const {me} = useCompany();
  const {data: members} = useMembers();
  return useMemo(
    () =>
      (members ?? [])
        .filter(member => member.active && member.id !== me.id)
        .map(member => ({value: member.id, label: member.displayName})),
    [members, me.id],
  );
}

export interface Composer {
  form: UseFormReturn<CoachingDraft, unknown, CoachingDraft>;
  metrics: Options;
  send(note: CoachingDraft): Promise<void>;
}

export function useComposer(draft: Partial<CoachingDraft> | undefined): Composer {
  const {t} = useTranslation('scores');
  const {toast} = useFeedback();
  const call = useCall();
  const seesScores = useCompany().can('readAll', 'scores');
  const week = useFirst(seesScores ? {...WEEKS_NEWEST_FIRST, limit: 1} : null).data;
  const blank = {memberId: '', topic: '', body: '', metricKey: null};
  return {
    form: useSchemaForm(sendCoachingNote.input, {...blank, ...draft}),
    metrics: week?.metrics.map(({key, label}) => ({value: key, label})) ?? [],
    async send(note) {
      await call(sendCoachingNote, note);
      toast(t('composer.sent'));
    },
  };
}
