import {useMemo} from 'react';
import {gravestFirst, weatherAlerts, type WeatherAlert} from '../../../domain/weather/alerts';
import type {Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';

/** The alerts from a date on, gravest first. */
export function useAlerts(from: string): Loadable<WeatherAlert[]> {
  const list = useList({collection: weatherAlerts, where: [['date', '>=', from]]});
  return useMemo(() => ({...list, data: list.data && gravestFirst(list.data)}), [list]);
}
