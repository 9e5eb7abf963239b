import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PHASES, type Phase} from '../../../../domain/fleet/inspections';
import {stopReasonFor} from '../../../../domain/fleet/readiness';
import {Button, Card, Pill, Stack} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useVan} from '../../../hooks/fleet/useVan';
import {useVanDay} from '../../../hooks/fleet/useVanDay';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useSavedDraft} from '../hooks/useSavedDraft';
import StopBanner from './StopBanner';
import VanHeading from './VanHeading';

const StartButton = ({phase, urgent}: {phase: Phase; urgent: boolean}): ReactNode => {
  const {t} = useTranslation('inspection');
  const navigate = useNavigate();
  const started = Boolean(useSavedDraft(phase).value);
  return (
    <Button
      look={urgent || started ? 'primary' : 'tinted'}
      icon="clipboard-outline"
      label={t(started ? 'start.resume' : `start.${phase}`)}
      onPress={() => navigate.to('Inspection', {phase})}
    />
  );
};

const TodayVan = (): ReactNode => {
  const {t} = useTranslation('inspection');
  const mayInspect = useCompany().can('writeOwn', 'inspections');
  const {loading, vehicleId, made, due} = useVanDay();
  const van = useVan(vehicleId);
  const focused = useIsFocused();
  if (loading || !(van || mayInspect)) return null;

  const ofVan = made.filter(inspection => inspection.vehicleId === vehicleId);
  const done = PHASES.filter(phase => ofVan.some(inspection => inspection.phase === phase));
  const unheard = ofVan.filter(
    inspection => 'syncState' in inspection || inspection.updatedAt > (van?.updatedAt ?? 0),
  );
  return (
    <Card label={t('van.yours')}>
      <VanHeading overline={t('van.yours')} van={van} />
      {van && <StopBanner reason={stopReasonFor(van, unheard)} />}
      {done.length > 0 && (
        <Stack row wrap gap={6}>
          {done.map(phase => (
            <Pill key={phase} tone="success" icon="checkmark-circle" label={t(`done.${phase}`)} />
          ))}
        </Stack>
      )}
      {mayInspect && due && (
        // The key has the draft read again on the way back from an inspection.
        <StartButton key={String(focused)} phase={due} urgent={due === 'pre' && van !== null} />
      )}
    </Card>
  );
};

export default TodayVan;
