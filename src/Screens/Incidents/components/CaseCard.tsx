import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Pill, Stack, Text} from '../../../Components';
import {useNavigate} from '../../../Navigations/useNavigate';
import type {ShownCase} from '../hooks/useUnsentCases';
import CaseHeading from './CaseHeading';

interface Props {
  found: ShownCase;
  /** The reader has yet to acknowledge it. */
  waiting: boolean;
}

const CaseCard = ({found, waiting}: Props): ReactNode => {
  const {t} = useTranslation('documents');
  const navigate = useNavigate();
  return (
    <Card
      outline={waiting ? 'caution' : undefined}
      onPress={() => navigate.to('Incident', {incidentId: found.incidentId})}>
      <CaseHeading found={found} />
      <Stack gap={2}>
        <Text variant="label">
          {[found.driverName, found.vehicleLabel].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {found.description}
        </Text>
      </Stack>
      {waiting && (
        <Stack row>
          <Pill tone="caution" label={t('status.toAcknowledge')} />
        </Stack>
      )}
    </Card>
  );
};

export default CaseCard;
