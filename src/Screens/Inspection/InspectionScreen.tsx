import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {outdatingOf} from '../../../domain/fleet/inspectionDraft';
import type {InspectionFields} from '../../../domain/fleet/inspections';
import {Denied, Screen, Skeleton} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useVanDay} from '../../hooks/fleet/useVanDay';
import {useAction} from '../../hooks/useAction';
import type {ScreenProps} from '../../Navigations/area';
import InspectionForm from './components/InspectionForm';
import OutdatedDraft from './components/OutdatedDraft';
import Submitted from './components/Submitted';
import {useInspectionEditor} from './hooks/useInspectionEditor';

const InspectionScreen = ({route}: ScreenProps<'Inspection'>): ReactNode => {
  const {phase} = route.params;
  const {t} = useTranslation(['inspection', 'common']);
  const allowed = useCompany().can('writeOwn', 'inspections');
  const {confirm} = useFeedback();
  const day = useVanDay();
  const editor = useInspectionEditor(phase);
  const [keptId, setKeptId] = useState<string>();
  const [submitted, setSubmitted] = useState<InspectionFields & {id: string}>();

  const startOver = useAction(async () => {
    const question = {
      title: t('startOver.question'),
      message: t('startOver.detail'),
      confirmLabel: t('common:discard'),
      destructive: true,
    };
    if (await confirm(question)) await editor?.discard();
  });

  if (submitted) return <Submitted inspection={submitted} />;
  if (!allowed || !editor)
    return <Screen title={t(`phases.${phase}`)}>{allowed ? <Skeleton /> : <Denied />}</Screen>;

  const {draft} = editor;
  const outdating = keptId === draft.id || day.loading ? null : outdatingOf(draft, day);
  return outdating ? (
    <OutdatedDraft
      phase={phase}
      draft={draft}
      reason={outdating}
      onKeep={() => setKeptId(draft.id)}
      onStartOver={startOver.run}
    />
  ) : (
    <InspectionForm
      phase={phase}
      editor={editor}
      onStartOver={startOver.run}
      onSubmitted={setSubmitted}
    />
  );
};

export default InspectionScreen;
