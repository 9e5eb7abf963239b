import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findVans, VAN_FILTERS, type VanFilter} from '../../../domain/fleet/vanFilters';
import type {Vehicle} from '../../../domain/fleet/vehicles';

interface VanSearch {
  found: Vehicle[];
  search: string;
  setSearch(search: string): void;
  filter: VanFilter;
  setFilter(filter: VanFilter): void;
  filters: {value: VanFilter; label: string}[];
}

export function useVanSearch(vans: Vehicle[]): VanSearch {
  const {t} = useTranslation('fleet');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<VanFilter>('all');
  const found = useMemo(() => findVans(vans, filter, search), [vans, filter, search]);
  const filters = VAN_FILTERS.map(value => ({
    value,
    label: `${t(`filters.${value}`)} (${findVans(vans, value).length})`,
  }));
  return {found, search, setSearch, filter, setFilter, filters};
}
