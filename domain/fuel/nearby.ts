import type {Position} from '../../src/device/ports/location';
import {compareText} from '../core/text';
import type {FuelStation} from './stations';

const EARTH_RADIUS_MILES = 3958.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

/** Great-circle distance. */
export function milesBetween(a: Position, b: Position): number {
  const spread =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(spread)));
}

export const formatMiles = (miles: number): string => miles.toFixed(miles < 100 ? 1 : 0);

export interface NearbyStation extends FuelStation {
  miles: number | null;
}

/** The approved stations: nearest first, or by name when there is no position. */
export const nearestFirst = (
  stations: readonly FuelStation[],
  here: Position | null,
): NearbyStation[] =>
  stations
    .filter(station => station.approved)
    .map(station => ({...station, miles: here && milesBetween(here, station)}))
    .sort((a, b) => (a.miles ?? 0) - (b.miles ?? 0) || compareText(a.name, b.name));
