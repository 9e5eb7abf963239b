import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {Place} from '../../../../domain/chat/cursors';
import type {Message} from '../../../../domain/chat/messages';
import {useServices} from '../../../context/ServicesContext';
import {useInForeground} from '../../../hooks/useInForeground';
import {markRead} from '../../../services/chat/actions';
import {useParticipant} from './useParticipant';

/** A thread left open in a pocket, or under another screen, reads nothing. */
export function useMarkRead(place: Place | undefined, shown: Message[] | undefined): void {
  const {report} = useServices();
  const reader = useParticipant();
  const focused = useIsFocused();
  const looking = useInForeground() && focused && place !== undefined;
  const mark = useEffectEvent(() => place && shown && markRead(reader, place, shown).catch(report));
  useEffect(() => {
    if (looking) void mark();
  }, [looking, shown]);
}
