import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TIME_OFF_TEXT} from '../../../../domain/schedule/timeOff';
import {Button, ButtonRow, Divider, IconTile, Stack, Text, TextField} from '../../../Components';
import type {NamedRequest} from '../../../hooks/schedule/useApprovals';
import {useDecisions} from '../../../hooks/schedule/useDecisions';
import {useImpact} from '../../../hooks/schedule/useImpact';
import RequestCard from './RequestCard';

const ICONS = {shifts: 'calendar-outline', others: 'people-outline'} as const;

interface Props {
  request: NamedRequest;
  others: NamedRequest[];
  note: string;
  onNote(note: string): void;
}

const PendingCard = ({request, others, note, onNote}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const {allowed, approve, deny} = useDecisions(request);
  return (
    <RequestCard request={request}>
      <Divider />
      {useImpact(request, others).map(({about, summary, details}) => (
        <Stack key={about} row gap={10}>
          <IconTile icon={ICONS[about]} size={32} tone={details.length ? 'caution' : 'neutral'} />
          <Stack grow gap={0}>
            <Text variant="label">{summary}</Text>
            {details.length > 0 && <Text variant="secondary">{details.join(' · ')}</Text>}
          </Stack>
        </Stack>
      ))}
      {allowed ? (
        <>
          <TextField
            label={t('approvals.note')}
            value={note}
            maxLength={MAX_TIME_OFF_TEXT}
            onChangeText={onNote}
          />
          <ButtonRow>
            <Button
              look="quiet"
              grow={2}
              label={t('approvals.deny')}
              busy={deny.busy}
              disabled={approve.busy}
              onPress={() => deny.run(note)}
            />
            <Button
              look="accent"
              grow={3}
              label={t('approvals.approve')}
              busy={approve.busy}
              disabled={deny.busy}
              onPress={() => approve.run(note)}
            />
          </ButtonRow>
        </>
      ) : (
        <Text variant="caption">{t('approvals.notYours')}</Text>
      )}
    </RequestCard>
  );
};

export default PendingCard;
