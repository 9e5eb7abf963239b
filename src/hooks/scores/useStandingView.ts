import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesSearch} from '../../../domain/core/text';
import type {Goal} from '../../../domain/scores/metrics';
import {moversAmong, sortPlaces, type Place} from '../../../domain/scores/standing';
import type {Standing} from './useStanding';

const GROUPS = ['all', 'rose', 'fell'] as const;
type Group = (typeof GROUPS)[number];

export interface View {
  group: Group;
  search: string;
  /** Null sorts by rank, and those who moved by how far. */
  metricKey: string | null;
  worstFirst: boolean;
}

export interface StandingView extends View {
  change(part: Partial<View>): void;
  metric: Goal | undefined;
  groups: Record<Group, Place[]>;
  groupOptions: {value: Group; label: string}[];
  shown: Place[];
}

/** How the team's list is filtered and sorted, which holds from one week to the next. */
export function useStandingView(standing: Standing | undefined): StandingView {
  const {t} = useTranslation('scores');
  const [view, setView] = useState<View>({
    group: 'all',
    search: '',
    metricKey: null,
    worstFirst: false,
  });
  const {group, search, metricKey, worstFirst} = view;
  const metric = standing?.goals.find(goal => goal.key === metricKey);
  const groups = useMemo(() => {
    const all = standing?.places ?? [];
    return {all, rose: moversAmong(all, 1), fell: moversAmong(all, -1)};
  }, [standing]);
  const shown = useMemo(() => {
    const found = groups[group].filter(
      place => !search || matchesSearch(`${place.displayName} ${place.transporterId}`, search),
    );
    return metric || worstFirst ? sortPlaces(found, metric, worstFirst) : found;
  }, [groups, group, search, metric, worstFirst]);
  const groupOptions = GROUPS.map(value => ({
    value,
    label: t(`team.groups.${value}`, {total: groups[value].length}),
  }));
  return {
    ...view,
    change: part => setView(current => ({...current, ...part})),
    metric,
    groups,
    groupOptions,
    shown,
  };
}
