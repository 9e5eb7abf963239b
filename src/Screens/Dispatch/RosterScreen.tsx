import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../domain/core/lists';
import {searchable} from '../../../domain/core/text';
import {codesOf} from '../../../domain/dispatch/booking';
import {
  isOnRoster,
  ROSTER_GROUPS,
  rosterGroupOf,
  type PersonDay,
  type RosterGroup,
} from '../../../domain/dispatch/personDay';
import {Banner, Chips, EmptyState, List, Loaded, Screen, SearchField} from '../../Components';
import {useDay, type Day} from '../../hooks/dispatch/useDay';
import {usePeople} from '../../hooks/dispatch/usePeople';
import type {ScreenProps} from '../../Navigations/area';
import CallOutSheet from './components/CallOutSheet';
import DayStepper from './components/DayStepper';
import RosterCard from './components/RosterCard';
import {useCanChange} from './hooks/useCanChange';
import {usePhoneBook} from './hooks/usePhoneBook';
import {useShownDate} from './hooks/useShownDate';

const Roster = ({day}: {day: Day}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const people = usePeople(day);
  const numbers = usePhoneBook();
  const canChange = useCanChange();
  const [group, setGroup] = useState<RosterGroup | 'all'>('all');
  const [search, setSearch] = useState('');
  const [calledOutId, setCalledOutId] = useState<string>();

  const drivers = people.data?.filter(isOnRoster) ?? [];
  const groups = groupBy<PersonDay, typeof group>(drivers, rosterGroupOf).set('all', drivers);
  const sought = searchable(search);
  const options = (['all', ...ROSTER_GROUPS] as const).map(value => ({
    value,
    label: `${t(`roster.groups.${value}`)} (${groups.get(value)?.length ?? 0})`,
  }));
  const nobody = drivers.length > 0 ? 'noMatch' : 'empty';

  const alerts = drivers.map(
    ({id, member, shift, routes}) =>
      shift?.status === 'called_out' && (
        <Banner
          key={id}
          tone="danger"
          message={t('roster.alert', {name: member.displayName})}
          detail={routes.length > 0 ? t('roster.uncovered', {code: codesOf(routes)}) : undefined}
          action={
            canChange(shift)
              ? {label: t('callOut.findCover'), onPress: () => setCalledOutId(id)}
              : undefined
          }
        />
      ),
  );

  return (
    <>
      <Loaded source={people}>
        {() => (
          <List
            items={
              groups.get(group)?.filter(({member}) => member.searchName.includes(sought)) ?? []
            }
            renderItem={person => (
              <RosterCard
                person={person}
                number={numbers.get(person.id)}
                onCallOut={
                  person.shift?.status === 'scheduled' && canChange(person.shift)
                    ? () => setCalledOutId(person.id)
                    : undefined
                }
              />
            )}
            header={
              <>
                {alerts}
                <SearchField label={t('searchDrivers')} value={search} onChange={setSearch} />
                <Chips<typeof group>
                  label={t('views.label')}
                  options={options}
                  value={group}
                  onChange={setGroup}
                />
              </>
            }
            empty={
              <EmptyState
                icon="people-outline"
                title={t(`roster.${nobody}.title`)}
                message={t(`roster.${nobody}.message`)}
              />
            }
          />
        )}
      </Loaded>
      {calledOutId !== undefined && (
        <CallOutSheet day={day} memberId={calledOutId} onClose={() => setCalledOutId(undefined)} />
      )}
    </>
  );
};

const RosterScreen = ({route: {params}}: ScreenProps<'Roster'>): ReactNode => {
  const {t} = useTranslation('dispatch');
  const [date, setDate] = useShownDate(params);
  return (
    <Screen title={t('titles.roster')} scroll={false}>
      <DayStepper date={date} onChange={setDate} />
      <Loaded source={useDay(date)}>{day => <Roster day={day} />}</Loaded>
    </Screen>
  );
};

export default RosterScreen;
