import {Button, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoTimeOutline} from 'react-icons/io5';
import {lastDayOf} from '../../../domain/timeclock/timecards';
import {useCompany} from '../../../src/context/CompanyContext';
import {Card, Empty, Loaded, Page, SearchField, Toolbar, WeekPicker} from '../../components';
import {useShownWeek} from '../../hooks/useShownDate';
import ExportMenu from './components/ExportMenu';
import OtherWeeks from './components/OtherWeeks';
import PunchDialog from './components/PunchDialog';
import TimecardDrawer from './components/TimecardDrawer';
import WeekFigures from './components/WeekFigures';
import WeekTable from './components/WeekTable';
import {useApprove} from './hooks/useApprove';
import {useWeekRows} from './hooks/useWeekRows';

const TimecardsPage = (): ReactNode => {
  const {t} = useTranslation(['timeclock', 'common']);
  const {today, can} = useCompany();
  const [weekStart, showWeek] = useShownWeek();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const week = useWeekRows(weekStart);
  const approve = useApprove();
  const ready = week.data?.filter(row => row.ready) ?? [];
  const opened = week.data?.find(row => row.id === openId);
  const hasEnded = today > lastDayOf(weekStart);

  const actions = (
    <>
      <ExportMenu weekStart={weekStart} rows={week.data ?? []} />
      {can('writeAll', 'timecards') && (
        <>
          <Button
            variant="default"
            leftSection={<IoAdd aria-hidden />}
            onClick={() => setAdding(true)}>
            {t('correct.add')}
          </Button>
          <Button
            disabled={ready.length === 0}
            loading={approve.busy}
            onClick={() => approve.run(ready)}>
            {t('approve.ready', {total: ready.length})}
          </Button>
        </>
      )}
    </>
  );

  return (
    <Page title={t('titles.timecards')} summary={t('week.summary')} actions={actions}>
      <Toolbar>
        <WeekPicker value={weekStart} onChange={showWeek} />
        <SearchField label={t('common:search')} search={search} onSearch={setSearch} />
      </Toolbar>
      <OtherWeeks shown={weekStart} onChoose={showWeek} />
      <Loaded source={week}>
        {rows =>
          rows.length === 0 ? (
            <Card>
              <Empty
                Icon={IoTimeOutline}
                title={t('hours.empty')}
                message={t('week.emptyDetail')}
              />
            </Card>
          ) : (
            <>
              <WeekFigures rows={rows} />
              <WeekTable weekStart={weekStart} rows={rows} search={search} onOpen={setOpenId} />
              {!hasEnded && (
                <Text size="sm" c="dimmed">
                  {t('approve.notEnded')}
                </Text>
              )}
            </>
          )
        }
      </Loaded>
      {opened && <TimecardDrawer row={opened} onClose={() => setOpenId(undefined)} />}
      {adding && (
        <PunchDialog
          start={{date: hasEnded ? weekStart : today}}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
};

export default TimecardsPage;
