import {useTranslation} from 'react-i18next';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useServices} from '../../context/ServicesContext';
import {sendMail, type Program} from '../../services/account/mail';
import {useAction} from '../useAction';

/** A password changes through mail, which also serves someone who has only ever used links. */
export function usePasswordChange(opens: Program): () => Promise<void> {
  const {t, i18n} = useTranslation('settings');
  const {email} = useCompany().me;
  const services = useServices();
  const {confirm, toast} = useFeedback();
  return useAction(async () => {
    const agreed = await confirm({
      title: t('password.title'),
      message: t('password.message', {email}),
      confirmLabel: t('password.send'),
    });
    if (!agreed) return;
    await sendMail(services, {kind: 'reset', email, language: i18n.language, opens});
    toast(t('password.sent'));
  }).run;
}
