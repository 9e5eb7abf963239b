import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {indexById} from '../../../../domain/core/lists';
import {compareText} from '../../../../domain/core/text';
import {routes} from '../../../../domain/dispatch/routes';
import {importedValues} from '../../../../domain/imports/importedValues';
import {suggestDrivers, withDrivers} from '../../../../domain/imports/routes/namedDrivers';
import type {RouteRow, RoutesDetails} from '../../../../domain/imports/routes/routesFile';
import {
  importRoutes,
  planRoutes,
  type RouteRecords,
} from '../../../../domain/imports/routes/routesPlan';
import {shifts} from '../../../../domain/schedule/shifts';
import {standingTimeOffQuery} from '../../../../domain/schedule/timeOff';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useList} from '../../../../src/hooks/data/useList';
import {useFormat} from '../../../../src/hooks/useFormat';
import {combine} from '../../../../src/lib/loadable';
import {Loaded} from '../../../components';
import {usePeople} from '../../../hooks/usePeople';
import type {RunImport} from '../importReview';
import ConfirmImport from './ConfirmImport';
import ConfirmList from './ConfirmList';
import PlanTable from './PlanTable';

interface Props {
  date: string;
  source: RoutesDetails['source'];
  listed: readonly RouteRow[];
}

const RoutesOfDay = ({date, source, listed}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const {org} = useCompany();
  const format = useFormat();
  const call = useCall();
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const [replaceEdits, setReplaceEdits] = useState(false);
  const onDate = ['date', '==', date] as const;
  const records = combine({
    people: usePeople(),
    routes: useList({collection: routes, where: [onDate], byChange: true}),
    shifts: useList({collection: shifts, where: [onDate], byChange: true}),
    leave: useList(standingTimeOffQuery({start: date, end: date})),
    imported: useList({collection: importedValues, where: [['kind', '==', 'routes'], onDate]}),
  });

  function preview(data: RouteRecords): ReactNode {
    const suggested = suggestDrivers(listed, data.people);
    const ticked = new Set(confirmed);
    const accepted = suggested.filter(({code}) => ticked.has(code));
    const request = {date, source, replaceEdits, rows: withDrivers(listed, accepted)};
    const entries = planRoutes(request, data);
    const others = data.routes.length - entries.filter(entry => entry.before).length;
    const people = indexById(data.people);
    const nameOf = (id: string | null): string | undefined => people.get(id ?? '')?.displayName;
    const clock = (time: string | null): string | null => time && format.clock(time);
    const run: RunImport = async () => ({
      message: t('routes.done', {...(await call(importRoutes, request)), date}),
      next: {label: t('routes.open'), to: `/routes?date=${date}`},
    });
    return (
      <>
        <ConfirmList
          title={t('routes.named.title', {count: suggested.length})}
          detail={t('routes.named.detail')}
          items={suggested.map(({code, nameInFile, person}) => ({
            id: code,
            label: t('routes.named.item', {name: person.displayName, code}),
            description: t('routes.named.inFile', {name: nameInFile}),
          }))}
          confirmed={confirmed}
          onChange={setConfirmed}
        />
        <PlanTable
          label={t('titles.routes')}
          entries={entries.sort((a, b) => compareText(a.after.code, b.after.code))}
          columns={[
            {title: t('fields.route'), text: route => route.code},
            {title: t('fields.driver'), text: route => nameOf(route.memberId), wraps: true},
            {
              title: t('fields.helpers'),
              text: route => route.helperIds.map(nameOf).join(', '),
              wraps: true,
            },
            {title: t('fields.stagingLocation'), text: route => route.stagingLocation},
            {
              title: t('fields.packageCount'),
              text: route => route.packageCount?.toString(),
              numeric: true,
            },
            {title: t('fields.standUpTime'), text: route => clock(route.standUpTime)},
            {title: t('fields.departureTime'), text: route => clock(route.departureTime)},
            {title: t('fields.serviceType'), text: route => route.serviceType, wraps: true},
          ]}
          replaceEdits={replaceEdits}
          onReplaceEdits={setReplaceEdits}
        />
        <ConfirmImport label={t('routes.confirm', {date})} disabled={listed.length === 0} run={run}>
          {t('routes.footnote')} {others > 0 && t('routes.others', {count: others})}
        </ConfirmImport>
      </>
    );
  }

  return <Loaded source={records}>{data => preview({...data, org})}</Loaded>;
};

export default RoutesOfDay;
