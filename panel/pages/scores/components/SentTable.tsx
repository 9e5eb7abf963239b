import {Button, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSchoolOutline} from 'react-icons/io5';
import {trendOf} from '../../../../domain/scores/metrics';
import type {CoachingNote} from '../../../../domain/scores/records';
import {TREND_TONES} from '../../../../src/hooks/scores/tones';
import {useCoachingNotes} from '../../../../src/hooks/scores/useCoaching';
import {useFormat} from '../../../../src/hooks/useFormat';
import {DataTable, Empty, Loaded, Status, type Column} from '../../../components';

const twoLines = (main: string, below: string): ReactNode => (
  <>
    <Text size="sm" fw={600}>
      {main}
    </Text>
    <Text fz={13} c="dimmed" style={{whiteSpace: 'pre-line'}}>
      {below}
    </Text>
  </>
);

const SentTable = (): ReactNode => {
  const {t} = useTranslation(['scores', 'common']);
  const format = useFormat();
  const notes = useCoachingNotes(50);

  const side = (name: 'before' | 'after', otherwise: string): Column<CoachingNote> => ({
    title: t(`notes.${name}`),
    width: 100,
    cell({metric}) {
      const reading = metric?.[name];
      return metric && twoLines(reading?.text ?? '', reading?.week ?? otherwise);
    },
  });
  const columns: Column<CoachingNote>[] = [
    {
      title: t('driver'),
      width: 170,
      cell: note => twoLines(note.memberName, format.moment(note.sentAt)),
    },
    {
      title: t('composer.body'),
      cell: note => twoLines(note.topic, `${note.body} — ${note.authorName}`),
    },
    {title: t('composer.metric'), width: 140, cell: ({metric}) => metric?.label},
    side('before', t('noData')),
    side('after', t('notes.notYet')),
    {
      title: t('team.change'),
      cell({metric}) {
        const trend = metric && trendOf(metric.before?.value, metric.after?.value, metric.better);
        return trend && <Status tone={TREND_TONES[trend]} label={t(`trends.${trend}`)} />;
      },
    },
    {
      title: t('coaching.acknowledged'),
      cell: ({acknowledgedAt: at}) =>
        at ? (
          <Status tone="success" label={format.moment(at)} />
        ) : (
          <Status tone="caution" label={t('coaching.notYet')} />
        ),
    },
  ];

  return (
    <Loaded source={notes}>
      {rows => (
        <Stack>
          <DataTable
            label={t('coaching.sent')}
            rows={rows}
            columns={columns}
            empty={
              <Empty
                Icon={IoSchoolOutline}
                title={t('coaching.noneSent')}
                message={t('coaching.noneSentDetail')}
              />
            }
          />
          {notes.loadMore && (
            <Button variant="default" mx="auto" onClick={notes.loadMore}>
              {t('common:loadMore')}
            </Button>
          )}
        </Stack>
      )}
    </Loaded>
  );
};

export default SentTable;
