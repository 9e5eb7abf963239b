import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {finishDraft} from '../../../../domain/fleet/inspectionDraft';
import {
  inspections,
  isCriticalFailure,
  photosOf,
  SIDES,
  type InspectionFields,
  type Phase,
} from '../../../../domain/fleet/inspections';
import {hadPreRoute, stopReasonFor} from '../../../../domain/fleet/readiness';
import {Banner, Button, Card, IconButton, ProgressBar, Screen, Text} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {useMyInspections} from '../../../hooks/fleet/useMyInspections';
import {useVan} from '../../../hooks/fleet/useVan';
import {useEnqueue} from '../../../hooks/outbox/useOutbox';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {useHaptics} from '../../../hooks/useHaptics';
import {usePermission} from '../../../hooks/usePermission';
import type {InspectionEditor} from '../hooks/useInspectionEditor';
import Checklist from './Checklist';
import DamageSection from './DamageSection';
import PhotoSlots from './PhotoSlots';
import StopBanner from './StopBanner';
import VanHeading from './VanHeading';
import VanPicker from './VanPicker';

interface Props {
  phase: Phase;
  editor: InspectionEditor;
  onStartOver(): void;
  onSubmitted(inspection: InspectionFields & {id: string}): void;
}

const InspectionForm = ({phase, editor, onStartOver, onSubmitted}: Props): ReactNode => {
  const {draft, edit, started} = editor;
  const {t} = useTranslation('inspection');
  const {confirm} = useFeedback();
  const format = useFormat();
  const enqueue = useEnqueue();
  const vibrate = useHaptics();
  const van = useVan(draft.vehicleId);
  const own = useMyInspections() ?? [];
  const cameraDenied = usePermission('camera') === 'denied';
  const [picking, setPicking] = useState(false);
  const [tried, setTried] = useState(false);

  const total = draft.items.length;
  const checked = draft.items.filter(item => item.pass !== null).length;
  const taken = SIDES.filter(side => draft.photos[side]).length;
  const lacking = tried && checked < total;

  const submit = useAction(async () => {
    if (!van) return setPicking(true);
    const fields = finishDraft(draft, {
      phase,
      vehicleLabel: van.label ?? '',
      submittedAt: Date.now(),
    });
    if (!fields) {
      vibrate('error');
      return setTried(true);
    }
    const question = {
      title: t('photos.missing', {count: SIDES.length - taken}),
      message: t('photos.why'),
      confirmLabel: t('submit.anyway'),
      cancelLabel: t('submit.goBack'),
    };
    const photosExpected = !cameraDenied && !fields.items.some(isCriticalFailure);
    if (photosExpected && taken < SIDES.length && !(await confirm(question))) return;
    await enqueue({collection: inspections, id: draft.id, fields, files: photosOf(fields)});
    vibrate('success');
    onSubmitted({...fields, id: draft.id});
  });

  return (
    <Screen
      title={t(`phases.${phase}`)}
      actions={
        started && (
          <IconButton icon="trash-outline" label={t('startOver.label')} onPress={onStartOver} />
        )
      }
      footer={
        <>
          <ProgressBar share={(checked + taken) / (total + SIDES.length)} />
          {lacking ? (
            <Text variant="caption" color="danger" role="alert" center>
              {t('submit.unchecked', {count: total - checked})}
            </Text>
          ) : (
            <Text variant="caption" center>
              {t('submit.progress', {checked, total, taken, sides: SIDES.length})}
            </Text>
          )}
          <Button label={t('submit.label')} busy={submit.busy} onPress={submit.run} />
        </>
      }>
      <Card tint="accent">
        <VanHeading overline={format.day(draft.date)} van={van} />
        <Button
          look={van ? 'outline' : 'accent'}
          compact
          icon={van ? 'swap-horizontal' : 'search'}
          label={t(van ? 'van.change' : 'van.choose')}
          onPress={() => setPicking(true)}
        />
      </Card>
      {van && phase === 'pre' && <StopBanner reason={stopReasonFor(van)} />}
      {van && phase === 'post' && !hadPreRoute(van, draft.date, own) && (
        <Banner tone="caution" message={t('noPreRoute.title')} detail={t('noPreRoute.detail')} />
      )}
      <Checklist editor={editor} openDefects={van?.openDefects ?? []} showGaps={tried} />
      <DamageSection editor={editor} van={van} cameraDenied={cameraDenied} />
      <PhotoSlots editor={editor} phase={phase} cameraDenied={cameraDenied} />
      {picking && (
        <VanPicker
          value={draft.vehicleId}
          onChange={vehicleId => edit(() => ({vehicleId}))}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};

export default InspectionForm;
