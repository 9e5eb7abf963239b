import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../../domain/access/records';
import type {Damage} from '../../../../domain/fleet/damage';
import type {Inspection} from '../../../../domain/fleet/inspections';
import type {StatusChange} from '../../../../domain/fleet/vehicles';
import {Card, InspectionCard, Pill, Stack, STATUS_TONES, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';
import type {HistoryEntry} from '../hooks/useVanHistory';
import DamageCard from './DamageCard';
import DefectCard from './DefectCard';

interface Props<Entry> {
  entry: Entry;
  people: Map<string, Member>;
  flagged: boolean;
}

const InspectionEntry = ({entry, people, flagged}: Props<Inspection>): ReactNode => {
  const {t} = useTranslation('inspection');
  const navigate = useNavigate();
  return (
    <InspectionCard
      inspection={entry}
      about={people.get(entry.memberId)?.displayName}
      onPress={() => navigate.to('InspectionReport', {inspectionId: entry.id})}>
      {flagged && <Pill tone="caution" icon="flag" label={t('flag.pill')} />}
    </InspectionCard>
  );
};

const DamageEntry = ({entry}: {entry: Damage}): ReactNode => {
  const navigate = useNavigate();
  return <DamageCard damage={entry} onPress={() => navigate.to('Damage', {damageId: entry.id})} />;
};

const StatusEntry = ({entry}: {entry: StatusChange}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {status, note, setBy, actorName, updatedAt} = entry;
  return (
    <Card>
      <Stack row wrap justify="space-between">
        <Pill tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
        <Text variant="caption">{useFormat().moment(updatedAt)}</Text>
      </Stack>
      {note ? <Text>{note}</Text> : null}
      <Text variant="caption">{t(`history.setBy.${setBy}`, {name: actorName})}</Text>
    </Card>
  );
};

const HistoryCard = ({entry, ...rest}: Props<HistoryEntry>): ReactNode => {
  if ('phase' in entry) return <InspectionEntry entry={entry} {...rest} />;
  if ('side' in entry) return <DamageEntry entry={entry} />;
  return 'status' in entry ? <StatusEntry entry={entry} /> : <DefectCard defect={entry} />;
};

export default HistoryCard;
