import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {InspectionDraft, Outdating} from '../../../../domain/fleet/inspectionDraft';
import type {Phase} from '../../../../domain/fleet/inspections';
import {Button, Card, EmptyState, Screen} from '../../../Components';
import {useVan} from '../../../hooks/fleet/useVan';
import {useFormat} from '../../../hooks/useFormat';
import VanHeading from './VanHeading';

interface Props {
  phase: Phase;
  draft: InspectionDraft;
  reason: Outdating;
  onKeep(): void;
  onStartOver(): void;
}

const OutdatedDraft = ({phase, draft, reason, onKeep, onStartOver}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  return (
    <Screen
      title={t(`phases.${phase}`)}
      footer={
        <>
          <Button label={t('outdated.startNew')} onPress={onStartOver} />
          <Button look="outline" label={t('outdated.finish')} onPress={onKeep} />
        </>
      }>
      <Card tint="accent">
        <VanHeading overline={useFormat().day(draft.date)} van={useVan(draft.vehicleId)} />
      </Card>
      <EmptyState
        icon={reason === 'otherDay' ? 'time-outline' : 'swap-horizontal'}
        tone="caution"
        title={t(`outdated.${reason}.title`)}
        message={t(`outdated.${reason}.message`)}
      />
    </Screen>
  );
};

export default OutdatedDraft;
