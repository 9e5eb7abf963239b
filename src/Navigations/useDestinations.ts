import {use} from 'react';
import {useCompany} from '../context/CompanyContext';
import {AreasContext, type Destination} from './area';

export function useDestinations(): Destination[] {
  const company = useCompany();
  return use(AreasContext)
    .flatMap(area => area.destinations ?? [])
    .filter(destination => destination.shown?.(company) ?? true);
}
