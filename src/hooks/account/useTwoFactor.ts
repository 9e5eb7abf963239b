import {useTranslation} from 'react-i18next';
import {renewRecoveryCodes} from '../../../domain/access/callables';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useServices} from '../../context/ServicesContext';

interface TwoFactor {
  on: boolean;
  codesLeft: number;
  enrol(): void;
  renewCodes(): Promise<void>;
}

/** The signed-in user's own second factor, for the phone's Settings and the panel's menu. */
export function useTwoFactor(): TwoFactor {
  const {t} = useTranslation('settings');
  const {session, call} = useServices();
  const {confirm} = useFeedback();
  const {factorId, recoveryCodesLeft: codesLeft = 0} = useCompany().account;
  return {
    on: factorId !== null,
    codesLeft,
    enrol: () => session.prompt.set({step: 'enrol'}),
    async renewCodes() {
      const agreed = await confirm({
        title: t('codes.question'),
        message: t('codes.warning'),
        confirmLabel: t('codes.renew'),
      });
      if (agreed)
        session.prompt.set({step: 'saveCodes', issue: () => call(renewRecoveryCodes, {})});
    },
  };
}
