import {useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {finishDraft} from '../../../../domain/fleet/inspectionDraft';
import {
  inspections,
  isCriticalFailure,
  photosOf,
  sidesWithoutPhoto,
  type InspectionFields,
  type Phase,
} from '../../../../domain/fleet/inspections';
import {hadPreRoute, stopReasonFor} from '../../../../domain/fleet/readiness';
import {Banner, Button, Card, IconButton, Screen} from '../../../Components';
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
import DraftProgress from './DraftProgress';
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
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);

  const submit = useAction(async () => {
    if (!van) return setPicking(true);
    const fields = finishDraft(draft, {
      phase,
      vehicleLabel: van.label ?? '',
      submittedAt: Date.now(),
    });
    if (!fields) {
      vibrate('error');
      scroller.current?.scrollTo({y: 0});
      return setTried(true);
    }
    const missing = sidesWithoutPhoto(fields).length;
    const question = {
      title: t('photos.missing', {count: missing}),
      message: t('photos.why'),
      confirmLabel: t('submit.anyway'),
      cancelLabel: t('submit.goBack'),
    };
    const photosExpected = !cameraDenied && !fields.items.some(isCriticalFailure);
    if (photosExpected && missing > 0 && !(await confirm(question))) return;
    await enqueue({collection: inspections, id: draft.id, fields, files: photosOf(fields)});
    vibrate('success');
    onSubmitted({...fields, id: draft.id});
  });

  return (
    <Screen
      title={t(`phases.${phase}`)}
      scrollRef={scroller}
      actions={
        started && (
          <IconButton icon="trash-outline" label={t('startOver.label')} onPress={onStartOver} />
        )
      }
      footer={
        <>
          <DraftProgress draft={draft} showGaps={tried} />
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
