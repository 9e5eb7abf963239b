import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newUuid} from 'uuid';
import {z} from 'zod';
import {clockTimeAt} from '../../../domain/core/time';
import type {FileRef} from '../../../domain/files/records';
import {incidents} from '../../../domain/incidents/records';
import {reportFields, reportSchema} from '../../../domain/incidents/report';
import {Banner, Button, Denied, IconButton, Screen, Skeleton} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {usePhoneServices} from '../../context/ServicesContext';
import {useMyWork} from '../../hooks/data/useMyWork';
import {useDraft, type Draft} from '../../hooks/outbox/useDraft';
import {useEnqueue} from '../../hooks/outbox/useOutbox';
import {useAction} from '../../hooks/useAction';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';
import {useOnline} from '../../hooks/useOnline';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useNavigate} from '../../Navigations/useNavigate';
import ReportFieldset from './components/ReportFieldset';

// The id is part of the draft, so one that outlives its report can't be filed a second time.
const draftSchema = z.object({
  id: z.string(),
  fields: reportFields.extend({description: z.string()}).partial(),
});

const photosOf = (ids: string[]): FileRef[] => ids.map(id => ({id, type: 'jpg'}));

const ReportForm = ({draft}: {draft: Draft<z.infer<typeof draftSchema>>}): ReactNode => {
  const {t} = useTranslation('incidents');
  const {me, org, today, can} = useCompany();
  const {localFiles} = usePhoneServices();
  const {toast} = useFeedback();
  const enqueue = useEnqueue();
  const navigate = useNavigate();
  const online = useOnline();
  const [{id, resumed}] = useState(() => ({
    id: draft.value?.id ?? newUuid(),
    resumed: draft.value !== null,
  }));
  const {control, handleSubmit, subscribe, getValues, formState} = useSchemaForm(
    reportSchema(org.timezone, Date.now),
    {
      driverId: can('writeAll', 'incidents') ? undefined : me.id,
      vehicleId: useMyWork().data?.routes[0]?.vehicleId ?? null,
      date: today,
      time: clockTimeAt(Date.now(), org.timezone),
      description: '',
      photoIds: [],
      ...draft.value?.fields,
    },
  );

  const keep = useEffectEvent(() => draft.save({id, fields: getValues()}));
  useEffect(
    () => subscribe({formState: {values: true}, callback: ({type}) => type === 'change' && keep()}),
    [subscribe],
  );

  const submit = useAction(
    handleSubmit(async fields => {
      await enqueue({collection: incidents, id, fields, files: photosOf(fields.photoIds)});
      await draft.clear();
      toast(t(online ? 'report.filed' : 'report.queued'));
      navigate.back();
    }),
    {inline: true},
  );
  const discard = useAction(
    useConfirmDiscard(true, async () => {
      await draft.clear();
      for (const photo of photosOf(getValues('photoIds'))) await localFiles.discard(photo);
      navigate.back();
    }),
  );

  const incomplete = Object.keys(formState.errors).length > 0;
  return (
    <Screen
      title={t('report.title')}
      actions={
        draft.value && (
          <IconButton icon="trash-outline" label={t('report.discard')} onPress={discard.run} />
        )
      }
      footer={
        <>
          <Banner tone="danger" message={incomplete ? t('report.incomplete') : submit.error} />
          <Button label={t('report.submit')} busy={submit.busy} onPress={submit.run} />
        </>
      }>
      {resumed ? (
        <Banner message={t('report.resumed')} />
      ) : (
        <Banner tone="caution" icon="call-outline" message={t('report.emergency')} />
      )}
      <ReportFieldset control={control} />
    </Screen>
  );
};

const ReportScreen = (): ReactNode => {
  const {t} = useTranslation('incidents');
  const allowed = useCompany().can('writeOwn', 'incidents');
  const draft = useDraft('incident', draftSchema);
  // The form starts from the draft, or from the van of today's route.
  const ready = useMyWork().status !== 'loading' && draft.value !== undefined;
  if (allowed && ready) return <ReportForm draft={draft} />;
  return <Screen title={t('report.title')}>{allowed ? <Skeleton /> : <Denied />}</Screen>;
};

export default ReportScreen;
