import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFeedback} from '../../context/FeedbackContext';
import {usePhoneServices} from '../../context/ServicesContext';
import {prefer} from '../../redux/preferencesSlice';
import {isSynced} from '../../services/outbox/item';
import {useAction} from '../useAction';

/** The phone's one way to sign out, from any screen. It asks first, and warns of unsent work. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('access');
  const {session, outbox} = usePhoneServices();
  const {confirm} = useFeedback();
  const dispatch = useDispatch();

  return useAction(async () => {
    const state = session.state.get();
    const uid = state.phase === 'signedIn' && state.uid;
    const count = outbox.items.get().filter(item => item.uid === uid && !isSynced(item)).length;
    const agreed = await confirm({
      title: t('signOut.question'),
      message: count > 0 ? t('signOut.unsent', {count}) : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      destructive: true,
    });
    if (!agreed) return;
    await session.signOut();
    dispatch(prefer({activeOrgId: null}));
  }).run;
}
