import {Button, Group, Text, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoSearchOutline, IoTimeOutline} from 'react-icons/io5';
import {matchesSearch} from '../../../domain/core/text';
import {weekStartOf} from '../../../domain/core/time';
import {lastDayOf} from '../../../domain/timeclock/timecards';
import {useCompany} from '../../../src/context/CompanyContext';
import {Empty, Loaded, Page, WeekPicker} from '../../components';
import PunchModal from './PunchModal';
import ExportMenu from './ExportMenu';
import OtherWeeks from './OtherWeeks';
import TimecardDrawer from './TimecardDrawer';
import {useApprove} from './useApprove';
import {useWeekRows} from './useWeekRows';
import WeekFigures from './WeekFigures';
import WeekTable from './WeekTable';

const TimecardsPage = (): ReactNode => {
  const {t} = useTranslation(['timeclock', 'common']);
  const {org, today, can} = useCompany();
  const [weekStart, setWeekStart] = useState(weekStartOf(today, org.weekStart));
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
          <Button variant="default" leftSection={<IoAdd />} onClick={() => setAdding(true)}>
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
      <Group justify="space-between">
        <WeekPicker value={weekStart} onChange={setWeekStart} />
        <TextInput
          type="search"
          aria-label={t('common:search')}
          placeholder={t('common:search')}
          leftSection={<IoSearchOutline />}
          value={search}
          onChange={({target}) => setSearch(target.value)}
        />
      </Group>
      <OtherWeeks shown={weekStart} onChoose={setWeekStart} />
      <Loaded source={week}>
        {rows =>
          rows.length === 0 ? (
            <Empty Icon={IoTimeOutline} title={t('hours.empty')} message={t('week.emptyDetail')} />
          ) : (
            <>
              <WeekFigures rows={rows} />
              <WeekTable
                weekStart={weekStart}
                rows={rows.filter(row => matchesSearch(row.name, search))}
                onOpen={setOpenId}
              />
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
        <PunchModal start={{date: hasEnded ? weekStart : today}} onClose={() => setAdding(false)} />
      )}
    </Page>
  );
};

export default TimecardsPage;
