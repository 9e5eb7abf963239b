import {Button} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoBusOutline, IoMapOutline} from 'react-icons/io5';
import {useSearchParams} from 'react-router';
import {routeMatches} from '../../../domain/dispatch/board';
import {needsDriver, needsVan} from '../../../domain/dispatch/readiness';
import type {Route} from '../../../domain/dispatch/routes';
import {useCompany} from '../../../src/context/CompanyContext';
import {useSpareVans} from '../../../src/hooks/dispatch/useBooking';
import {useDay} from '../../../src/hooks/dispatch/useDay';
import {useFormat} from '../../../src/hooks/useFormat';
import {
  Card,
  DayPicker,
  Empty,
  Filters,
  ImportButton,
  Loaded,
  Page,
  SearchField,
  Toolbar,
} from '../../components';
import {useShownDate} from '../../hooks/useShownDate';
import RouteDialog from './components/RouteDialog';
import RoutesTable from './components/RoutesTable';

const VIEWS = {all: () => true, needsDriver, needsVan};
const VIEW_NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

const RoutesPage = (): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const format = useFormat();
  const [params] = useSearchParams();
  const [date, showDate] = useShownDate();
  const day = useDay(date);
  const giveVans = useSpareVans(date);
  const [view, setView] = useState(VIEW_NAMES.find(name => name === params.get('show')) ?? 'all');
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<{route?: Route}>();
  const edits = can('writeAll', 'dispatch');
  const statuses = day.data?.statuses ?? [];
  const spares = statuses.filter(status => status.spare).length;
  const rows = statuses.filter(
    status => VIEWS[view](status) && (!search || routeMatches(status, search)),
  );

  return (
    <Page
      title={t('titles.routes')}
      summary={t('panel.summary', {day: format.day(date, 'long')})}
      actions={
        edits && (
          <>
            {spares > 0 && (
              <Button
                variant="default"
                leftSection={<IoBusOutline aria-hidden />}
                loading={giveVans.busy}
                onClick={() => giveVans.run()}>
                {t('spares.giveAll', {count: spares})}
              </Button>
            )}
            <Button leftSection={<IoAdd aria-hidden />} onClick={() => setEditing({})}>
              {t('titles.addRoute')}
            </Button>
          </>
        )
      }>
      <Toolbar>
        <DayPicker value={date} onChange={showDate} />
        <Filters
          label={t('panel.status')}
          options={VIEW_NAMES.map(value => ({
            value,
            label: `${t(`panel.views.${value}`)} (${statuses.filter(VIEWS[value]).length})`,
          }))}
          value={view}
          onChange={setView}
        />
        <SearchField label={t('searchRoutes')} search={search} onSearch={setSearch} />
      </Toolbar>
      <Loaded source={day}>
        {loaded =>
          statuses.length > 0 ? (
            <RoutesTable
              day={loaded}
              rows={rows}
              view={`${date}/${view}/${search}`}
              onEdit={edits ? route => setEditing({route}) : undefined}
            />
          ) : (
            <Card>
              <Empty Icon={IoMapOutline} title={t('empty.all.title')} message={t('panel.empty')}>
                {edits && <ImportButton main label={t('panel.import')} />}
              </Empty>
            </Card>
          )
        }
      </Loaded>
      {editing && (
        <RouteDialog date={date} route={editing.route} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
};

export default RoutesPage;
