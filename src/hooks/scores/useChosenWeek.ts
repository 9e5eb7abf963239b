import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DatedWeek} from '../../../domain/scores/weeks';
import type {Paged} from '../data/usePagedList';

const EARLIER = 'earlier';

export interface ChosenWeek<Week> {
  /** The chosen week, then those before it. */
  fromChosen: Week[];
  picker: {
    label: string;
    options: {value: string; label: string}[];
    value: string | undefined;
    onChange(value: string): void;
  };
}

/** The weeks are newest first. While the newest is chosen, the choice moves on with each import. */
export function useChosenWeek<Week extends DatedWeek>({
  data: weeks = [],
  loadMore,
}: Paged<Week>): ChosenWeek<Week> {
  const {t} = useTranslation('scores');
  const [chosen, setChosen] = useState<string>();
  const index = weeks.findIndex(week => week.weekStart === chosen);
  const fromChosen = weeks.slice(Math.max(index, 0));
  const options = weeks.map(({week, weekStart}) => ({value: weekStart, label: week}));
  return {
    fromChosen,
    picker: {
      label: t('week'),
      options: loadMore ? [...options, {value: EARLIER, label: t('earlierWeeks')}] : options,
      value: fromChosen[0]?.weekStart,
      onChange(value) {
        // The oldest week loaded needs the one before it, to be compared with.
        if (value === EARLIER || value === weeks.at(-1)?.weekStart) loadMore?.();
        if (value !== EARLIER) setChosen(value === weeks[0]?.weekStart ? undefined : value);
      },
    },
  };
}
