import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {INVITATIONS_IN_A_CALL, invitePeople} from '../../../../domain/access/callables';
import {chunksOf} from '../../../../domain/core/lists';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction, type UserAction} from '../../../../src/hooks/useAction';

export function useInvite(): UserAction<[memberIds: string[]]> & {progress: string} {
  const {t} = useTranslation('company');
  const call = useCall();
  const {toast} = useFeedback();
  const [progress, setProgress] = useState({sent: 0, total: 0});
  const action = useAction(async (everyone: string[]) => {
    for (const [round, memberIds] of chunksOf(everyone, INVITATIONS_IN_A_CALL).entries()) {
      setProgress({sent: round * INVITATIONS_IN_A_CALL, total: everyone.length});
      await call(invitePeople, {memberIds});
    }
    toast(t('invite.sent', {count: everyone.length}));
  });
  return {...action, progress: t('invite.progress', progress)};
}
