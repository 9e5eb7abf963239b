import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSchoolOutline} from 'react-icons/io5';
import {trendOf} from '../../../../domain/scores/metrics';
import type {CoachingNote} from '../../../../domain/scores/records';
import {TREND_TONES} from '../../../../src/hooks/scores/tones';
import {useCoachingNotes} from '../../../../src/hooks/scores/useCoaching';
import {useFormat} from '../../../../src/hooks/useFormat';
import {DataTable, Empty, Loaded, Status, TwoLines, type Column} from '../../../components';

const PAGE_SIZE = 25;

const SentTable = (): ReactNode => {
  const {t} = useTranslation('scores');
  const format = useFormat();
  const notes = useCoachingNotes(PAGE_SIZE);

  const side = (name: 'before' | 'after', otherwise: string): Column<CoachingNote> => ({
    title: t(`notes.${name}`),
    width: 100,
    cell({metric}) {
      const reading = metric?.[name];
      return metric && <TwoLines main={reading?.text} below={reading?.week ?? otherwise} />;
    },
  });
  const columns: Column<CoachingNote>[] = [
    {
      title: t('driver'),
      width: 170,
      cell: note => <TwoLines main={note.memberName} below={format.moment(note.sentAt)} />,
    },
    {
      title: t('composer.body'),
      cell: note => <TwoLines main={note.topic} below={`${note.body} — ${note.authorName}`} />,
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
        <DataTable
          label={t('coaching.sent')}
          rows={rows}
          columns={columns}
          pageSize={PAGE_SIZE}
          loadMore={notes.loadMore}
          empty={
            <Empty
              Icon={IoSchoolOutline}
              title={t('coaching.noneSent')}
              message={t('coaching.noneSentDetail')}
            />
          }
        />
      )}
    </Loaded>
  );
};

export default SentTable;
