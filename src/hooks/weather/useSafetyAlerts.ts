import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {
  postSafetyAlert,
  SEVERITIES,
  withdrawSafetyAlert,
  type Severity,
} from '../../../domain/weather/alerts';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../data/useCall';
import {useAction, type UserAction} from '../useAction';
import {useSchemaForm} from '../useSchemaForm';

type Draft = z.infer<typeof postSafetyAlert.input>;

interface SafetyAlerts {
  form: UseFormReturn<Draft, unknown, Draft>;
  severities: {value: Severity; label: string}[];
  /** Who will hear of an alert at the chosen level. */
  reach: string;
  post(draft: Draft): Promise<void>;
  withdraw: UserAction<[id: string]>;
}

export function useSafetyAlerts(): SafetyAlerts {
  const {t} = useTranslation('weather');
  const {toast, confirm} = useFeedback();
  const call = useCall();
  const form = useSchemaForm(postSafetyAlert.input, {severity: 'caution', summary: ''});
  const withdraw = useAction(async (id: string) => {
    const question = {
      title: t('safety.withdrawQuestion'),
      message: t('safety.withdrawDetail'),
      confirmLabel: t('safety.withdraw'),
      destructive: true,
    };
    if (await confirm(question)) await call(withdrawSafetyAlert, {id});
  });
  return {
    form,
    withdraw,
    severities: SEVERITIES.map(value => ({value, label: t(`severities.${value}`)})),
    reach: t(form.watch('severity') === 'info' ? 'safety.quiet' : 'safety.notifies'),
    async post(draft) {
      await call(postSafetyAlert, draft);
      form.reset();
      toast(t('safety.posted'));
    },
  };
}
