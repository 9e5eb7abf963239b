import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../context/FeedbackContext';
import {usePhoneServices} from '../../context/ServicesContext';
import {isSynced} from '../../services/outbox/item';
import {useAction} from '../useAction';
import {useBiometrics} from './useBiometrics';

/** The phone's one way to sign out, from any screen. It asks first, and warns of unsent work. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('access');
  const {session, outbox, report} = usePhoneServices();
  const {confirm} = useFeedback();
  const biometrics = useBiometrics();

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
    // A keychain that refuses mustn't keep someone signed in.
    await biometrics.lock().catch(report);
    await session.signOut();
  }).run;
}
