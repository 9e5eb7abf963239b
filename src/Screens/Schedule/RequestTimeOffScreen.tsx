import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {requestTimeOff} from '../../../domain/schedule/callables';
import {isYetToStart} from '../../../domain/schedule/shifts';
import {daysIn} from '../../../domain/schedule/timeOff';
import {Banner, DateField, FormScreen, FormText, FormValue, Stack, Text} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../../hooks/data/useCall';
import {useMyWork} from '../../hooks/data/useMyWork';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useNavigate} from '../../Navigations/useNavigate';

const RequestTimeOffScreen = (): ReactNode => {
  const {t} = useTranslation('schedule');
  const {today, can} = useCompany();
  const {toast} = useFeedback();
  const call = useCall();
  const navigate = useNavigate();
  const form = useSchemaForm(requestTimeOff.input, {start: '', end: '', reason: ''});
  const [start, end] = form.watch(['start', 'end']);
  const affected = useMyWork().data?.coming.shifts.filter(
    shift => isYetToStart(shift) && start <= shift.date && shift.date <= end,
  );

  return (
    <FormScreen
      title={t('titles.request')}
      allowed={can('writeOwn', 'timeOff')}
      form={form}
      submitLabel={t('request.send')}
      onSubmit={async request => {
        await call(requestTimeOff, request);
        toast(t('request.sent'));
      }}
      onDone={() => navigate.to('Schedule', {view: 'timeOff'})}>
      <Stack gap={4}>
        <Text variant="title">{t('request.heading')}</Text>
        <Text color="secondary">{t('request.explanation')}</Text>
      </Stack>
      <Stack row align="flex-start" gap={10}>
        <Stack grow>
          <FormValue control={form.control} name="start">
            {field => (
              <DateField
                {...field}
                label={t('request.start')}
                min={today}
                onChange={picked => {
                  field.onChange(picked);
                  form.setValue('end', end < picked ? picked : end, {shouldValidate: true});
                }}
              />
            )}
          </FormValue>
        </Stack>
        <Stack grow>
          <FormValue control={form.control} name="end">
            {field => <DateField {...field} label={t('request.end')} min={start || today} />}
          </FormValue>
        </Stack>
      </Stack>
      {start !== '' && start <= end && (
        <Banner
          icon="calendar-outline"
          message={t('days', {count: daysIn({start, end})})}
          detail={affected && t('request.affects', {count: affected.length})}
        />
      )}
      <FormText
        control={form.control}
        name="reason"
        label={t('request.reason')}
        hint={t('request.reasonHint')}
        multiline
      />
    </FormScreen>
  );
};

export default RequestTimeOffScreen;
