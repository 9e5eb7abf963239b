import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {callOut} from '../../../../domain/dispatch/callables';
import {CALL_OUT_REASONS} from '../../../../domain/dispatch/callOuts';
import {Banner, Button, ChipsField, FormText, FormValue} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useCall} from '../../../hooks/data/useCall';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {useOnline} from '../../../hooks/useOnline';
import type {CallOutFields} from '../hooks/useCallOutForm';
import CallDispatchButton from './CallDispatchButton';

interface Props {
  form: CallOutFields;
  dates: string[];
  onSent?(): void;
}

const CallOutForm = ({form, dates, onSent}: Props): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const {me, today} = useCompany();
  const format = useFormat();
  const online = useOnline();
  const call = useCall();
  const {control, handleSubmit} = form;
  const own = form.getValues('memberId') === me.id;
  const submit = handleSubmit(async values => {
    await call(callOut, values);
    onSent?.();
  });
  const send = useAction(() => submit(), {inline: true});
  const days = dates.map(value => ({
    value,
    label: value === today ? t('common:today') : format.day(value),
  }));
  const reasons = CALL_OUT_REASONS.filter(reason => !own || reason !== 'noShow').map(value => ({
    value,
    label: t(`reasons.${value}`),
  }));

  return (
    <>
      <FormValue control={control} name="date">
        {bound => <ChipsField {...bound} label={t('callOut.date')} options={days} />}
      </FormValue>
      <FormValue control={control} name="reason">
        {bound => <ChipsField {...bound} label={t('callOut.reason')} options={reasons} />}
      </FormValue>
      <FormText control={control} name="note" label={t('callOut.note')} />
      {send.error ? (
        <Banner tone="danger" message={t('callOut.notSent')} detail={send.error} />
      ) : (
        !online && <Banner tone="caution" message={t('callOut.needsSignal')} />
      )}
      {own && (!online || send.error !== undefined) && <CallDispatchButton />}
      <Button
        look="danger"
        label={t(own ? 'callOut.send' : 'callOut.log')}
        busy={send.busy}
        onPress={send.run}
      />
    </>
  );
};

export default CallOutForm;
