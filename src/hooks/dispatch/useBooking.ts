import {useTranslation} from 'react-i18next';
import {clashOf, type Seat} from '../../../domain/dispatch/booking';
import {assignDriver, assignSpareVans, assignVan} from '../../../domain/dispatch/callables';
import type {Route} from '../../../domain/dispatch/routes';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../data/useCall';
import {useAction, type UserAction} from '../useAction';
import type {Day} from './useDay';

/** Gives a route a driver or a van, or takes it away. It asks first if they are on another route. */
export function useBooking(day: Day): UserAction<[route: Route, seat: Seat, id: string | null]> {
  const {t} = useTranslation('dispatch');
  const {confirm, toast} = useFeedback();
  const call = useCall();
  return useAction(async (route, seat, id) => {
    const {code} = route;
    const name = day.vans.find(van => van.id === id)?.label ?? day.nameOf(id ?? '');
    if (id === route[seat]) return;
    const clash = clashOf(route, seat, id, day.routes);
    if (clash) {
      const outcome =
        clash.resolution === 'swap' && route[seat] === null ? 'move' : clash.resolution;
      const params = {name, code, other: clash.other.code};
      const agreed = await confirm({
        title: t('clash.title', params),
        message: t(`clash.${outcome}.message`, params),
        confirmLabel: t(`clash.${outcome}.confirm`),
      });
      if (!agreed) return;
    }
    const booking = {routeId: route.id, replacing: route[seat], despiteRouteId: clash?.other.id};
    await (seat === 'memberId'
      ? call(assignDriver, {...booking, memberId: id})
      : call(assignVan, {...booking, vehicleId: id}));
    toast(id === null ? t(`unassigned.${seat}`, {code}) : t('assigned', {name, code}));
  });
}

export function useSpareVans(date: string): UserAction<[]> {
  const {t} = useTranslation('dispatch');
  const {toast} = useFeedback();
  const call = useCall();
  return useAction(async () => {
    const {assigned, left} = await call(assignSpareVans, {date});
    const given = t('spares.given', {count: assigned});
    if (left === 0) toast(given);
    else toast(`${given} ${t('spares.left', {count: left})}`, 'accent');
  });
}
