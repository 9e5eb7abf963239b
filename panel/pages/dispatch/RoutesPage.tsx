import {Button, Chip, Group, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoBusOutline, IoMapOutline, IoSearchOutline} from 'react-icons/io5';
import {Link, useSearchParams} from 'react-router';
import {day as daySchema} from '../../../domain/core/fields';
import {routeMatches} from '../../../domain/dispatch/board';
import {needsDriver, needsVan} from '../../../domain/dispatch/readiness';
import type {Route} from '../../../domain/dispatch/routes';
import {useCompany} from '../../../src/context/CompanyContext';
import {useSpareVans} from '../../../src/hooks/dispatch/useBooking';
import {useDay} from '../../../src/hooks/dispatch/useDay';
import {useFormat} from '../../../src/hooks/useFormat';
import {Card, Empty, Loaded, Page} from '../../components';
import DayPicker from './DayPicker';
import RouteModal from './RouteModal';
import RoutesTable from './RoutesTable';

const VIEWS = [
  {name: 'all', shows: () => true},
  {name: 'needsDriver', shows: needsDriver},
  {name: 'needsVan', shows: needsVan},
] as const;

const RoutesPage = (): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {today, can} = useCompany();
  const format = useFormat();
  const [params, setParams] = useSearchParams();
  const date = daySchema.safeParse(params.get('date')).data ?? today;
  const day = useDay(date);
  const giveVans = useSpareVans(date);
  const [view, setView] = useState<(typeof VIEWS)[number]>(VIEWS[0]);
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<{route?: Route}>();
  const edits = can('writeAll', 'dispatch');
  const statuses = day.data?.statuses ?? [];
  const spares = statuses.filter(status => status.spare).length;
  const rows = statuses.filter(
    status => view.shows(status) && (!search || routeMatches(status, search)),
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
                variant="light"
                leftSection={<IoBusOutline />}
                loading={giveVans.busy}
                onClick={() => giveVans.run()}>
                {t('spares.giveAll', {count: spares})}
              </Button>
            )}
            <Button leftSection={<IoAdd />} onClick={() => setEditing({})}>
              {t('titles.addRoute')}
            </Button>
          </>
        )
      }>
      <Group justify="space-between" className="no-print">
        <DayPicker value={date} onChange={next => setParams({date: next})} />
        <Group gap="xs">
          {VIEWS.map(each => (
            <Chip
              key={each.name}
              type="radio"
              variant="outline"
              name="view"
              checked={each === view}
              onChange={() => setView(each)}>
              {t(`panel.views.${each.name}`)} ({statuses.filter(each.shows).length})
            </Chip>
          ))}
          <TextInput
            type="search"
            w={240}
            aria-label={t('searchRoutes')}
            placeholder={t('searchRoutes')}
            leftSection={<IoSearchOutline />}
            value={search}
            onChange={({target}) => setSearch(target.value)}
          />
        </Group>
      </Group>
      <Loaded source={day}>
        {loaded =>
          statuses.length > 0 ? (
            <RoutesTable
              day={loaded}
              rows={rows}
              onEdit={edits ? route => setEditing({route}) : undefined}
            />
          ) : (
            <Card>
              <Empty Icon={IoMapOutline} title={t('empty.all.title')} message={t('panel.empty')}>
                {edits && (
                  <Button component={Link} to="/import" variant="light">
                    {t('panel.import')}
                  </Button>
                )}
              </Empty>
            </Card>
          )
        }
      </Loaded>
      {editing && (
        <RouteModal date={date} route={editing.route} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
};

export default RoutesPage;
