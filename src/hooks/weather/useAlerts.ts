import {useMemo} from 'react';
import {gravestFirst, weatherAlerts, type WeatherAlert} from '../../../domain/weather/alerts';
import type {Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';

/** The alerts from a date on, gravest first. An earlier day's, saved on the phone, never show. */
export function useAlerts(from: string): Loadable<WeatherAlert[]> {
  const list = useList({
    collection: weatherAlerts,
    where: [['date', '>=', from]],
    savedAs: 'alerts',
  });
  return useMemo(
    () => ({...list, data: list.data && gravestFirst(list.data.filter(({date}) => date >= from))}),
    [list, from],
  );
}
