import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../domain/core/lists';
import {codesOf, type Seat} from '../../../domain/dispatch/booking';
import {
  absenceOf,
  dutyOf,
  isOnRoster,
  type Duty,
  type PersonDay,
} from '../../../domain/dispatch/personDay';
import {hasCriticalDefect} from '../../../domain/fleet/vehicles';
import type {Loadable} from '../../lib/loadable';
import type {Day} from './useDay';
import {usePeople} from './usePeople';

export interface SeatChoice {
  value: string;
  label: string;
  detail: string;
}
export type SeatChoices = Record<Seat, SeatChoice[]>;

const NEAREST_FIRST: Duty[] = ['route', 'standby', 'off', 'training', 'helping', 'onRoute'];

const distanceOf = (person: PersonDay): number =>
  isOnRoster(person) && person.availability !== 'unavailable'
    ? NEAREST_FIRST.indexOf(dutyOf(person))
    : NEAREST_FIRST.length;

const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

/** The drivers and vans that a route can be given that day, the free ones first. */
export function useSeatChoices(day: Day): Loadable<SeatChoices> {
  const {t} = useTranslation(['dispatch', 'common']);
  const people = usePeople(day);
  return useMemo(() => {
    const routesByVan = groupBy(day.routes, route => route.vehicleId);
    const vehicleId = day.vans
      .filter(van => van.status === 'active')
      .map(van => ({
        van,
        code: codesOf(routesByVan.get(van.id) ?? []),
        unsafe: hasCriticalDefect(van),
      }))
      .sort((a, b) => Number(a.unsafe) - Number(b.unsafe) || Number(!b.code) - Number(!a.code))
      .map(({van, code, unsafe}) => ({
        value: van.id,
        label: van.label,
        detail: joined(
          unsafe && t('problems.vanUnsafe'),
          code ? t('duties.onRoute', {code}) : t('free'),
          van.type,
        ),
      }));
    const memberId = people.data
      ?.filter(person => !absenceOf(person))
      .sort((a, b) => distanceOf(a) - distanceOf(b))
      .map(person => ({
        value: person.id,
        label: person.member.displayName,
        detail: joined(
          isOnRoster(person)
            ? t(`duties.${dutyOf(person)}`, {code: codesOf(person.routes)})
            : t(`common:roles.${person.member.role}`),
          person.availability !== 'available' && t(`availability.${person.availability}`),
        ),
      }));
    return {...people, data: memberId && {memberId, vehicleId}};
  }, [day, people, t]);
}
