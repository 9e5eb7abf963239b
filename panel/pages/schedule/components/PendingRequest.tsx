import {Button, Group, Paper, Stack, Text, TextInput, ThemeIcon} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCalendarOutline, IoPeopleOutline} from 'react-icons/io5';
import {daysIn, MAX_TIME_OFF_TEXT} from '../../../../domain/schedule/timeOff';
import type {NamedRequest} from '../../../../src/hooks/schedule/useApprovals';
import {useDecisions} from '../../../../src/hooks/schedule/useDecisions';
import {useImpact} from '../../../../src/hooks/schedule/useImpact';
import {useSpanFormat} from '../../../../src/hooks/schedule/useSpanFormat';
import {Status} from '../../../components';

interface Props {
  request: NamedRequest;
  others: NamedRequest[];
  note: string;
  onNote(note: string): void;
}

const PendingRequest = ({request, others, note, onNote}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const days = useSpanFormat().days(request);
  const {allowed, approve, deny} = useDecisions(request, () => onNote(''));
  return (
    <Paper
      role="group"
      aria-label={`${request.name}, ${days}`}
      withBorder
      radius="lg"
      p={{base: 'md', sm: 'lg'}}>
      <Stack gap="sm" h="100%" style={{overflowWrap: 'anywhere'}}>
        <div>
          <Group justify="space-between" wrap="nowrap">
            <Text fw={600}>{request.name}</Text>
            <Status tag tone="caution" label={t('days', {count: daysIn(request)})} />
          </Group>
          <Text fz={18} fw={800}>
            {days}
          </Text>
          <Text size="sm" c="dimmed">
            {request.reason}
          </Text>
        </div>
        {useImpact(request, others).map(({about, summary, details}) => (
          <Group key={about} gap="sm" wrap="nowrap">
            <ThemeIcon
              variant="light"
              radius="xl"
              size={32}
              color={details.length > 0 ? 'caution' : 'neutral'}
              aria-hidden>
              {about === 'shifts' ? <IoCalendarOutline /> : <IoPeopleOutline />}
            </ThemeIcon>
            <div>
              <Text size="sm" fw={600}>
                {summary}
              </Text>
              <Text size="xs" c="dimmed">
                {details.join(' · ')}
              </Text>
            </div>
          </Group>
        ))}
        {allowed ? (
          <Stack gap="sm" mt="auto">
            <TextInput
              label={t('approvals.note')}
              maxLength={MAX_TIME_OFF_TEXT}
              value={note}
              onChange={event => onNote(event.target.value)}
            />
            <Group gap="sm">
              <Button
                variant="default"
                flex={2}
                loading={deny.busy}
                disabled={approve.busy}
                onClick={() => deny.run(note)}>
                {t('approvals.deny')}
              </Button>
              <Button
                color="accent"
                flex={3}
                loading={approve.busy}
                disabled={deny.busy}
                onClick={() => approve.run(note)}>
                {t('approvals.approve')}
              </Button>
            </Group>
          </Stack>
        ) : (
          <Text size="sm" c="dimmed" mt="auto">
            {t('approvals.notYours')}
          </Text>
        )}
      </Stack>
    </Paper>
  );
};

export default PendingRequest;
