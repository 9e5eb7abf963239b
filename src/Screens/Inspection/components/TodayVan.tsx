import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PHASES} from '../../../../domain/fleet/inspections';
import {stopReasonFor} from '../../../../domain/fleet/readiness';
import {Button, Card, Pill, Stack} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useVan, type KnownVan} from '../../../hooks/fleet/useVan';
import {useVanDay, type VanDay} from '../../../hooks/fleet/useVanDay';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useSavedDraft} from '../hooks/useSavedDraft';
import StopBanner from './StopBanner';
import VanHeading from './VanHeading';

const NextStep = ({van, day}: {van: KnownVan | null; day: VanDay}): ReactNode => {
  const {date, made, due} = day;
  const {t} = useTranslation('inspection');
  const {can} = useCompany();
  const navigate = useNavigate();
  const draft = useSavedDraft(due ?? 'post').value;
  const started = draft?.date === date;

  const ofVan = made.filter(inspection => inspection.vehicleId === van?.id);
  const done = PHASES.filter(phase => ofVan.some(inspection => inspection.phase === phase));
  const unheard = [
    ...ofVan.filter(each => 'syncState' in each || each.updatedAt > (van?.updatedAt ?? 0)),
    ...(started && draft.vehicleId === van?.id ? [draft] : []),
  ];
  const stop = van && stopReasonFor(van, unheard);
  const urgent = started || (due === 'pre' && van !== null && !stop);
  return (
    <>
      <StopBanner reason={stop} />
      {done.length > 0 && !stop && (
        <Stack row wrap gap={6}>
          {done.map(phase => (
            <Pill key={phase} tone="success" icon="checkmark-circle" label={t(`done.${phase}`)} />
          ))}
        </Stack>
      )}
      {due && can('writeOwn', 'inspections') && (
        <Button
          look={urgent ? 'primary' : 'tinted'}
          icon="clipboard-outline"
          label={t(`start.${started ? 'resume' : done.includes(due) ? 'again' : due}`)}
          onPress={() => navigate.to('Inspection', {phase: due})}
        />
      )}
    </>
  );
};

const TodayVan = (): ReactNode => {
  const {t} = useTranslation('inspection');
  const {can} = useCompany();
  const day = useVanDay();
  const van = useVan(day.vehicleId);
  const focused = useIsFocused();
  if (day.loading || !(van || can('writeOwn', 'inspections'))) return null;
  return (
    <Card label={t('van.yours')}>
      <VanHeading overline={t('van.yours')} van={van} />
      {/* The key has the draft read again on the way back from an inspection. */}
      <NextStep key={String(focused)} van={van} day={day} />
    </Card>
  );
};

export default TodayVan;
