import {SimpleGrid} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScoreWeek} from '../../../../domain/scores/records';
import type {Place} from '../../../../domain/scores/standing';
import {useStanding} from '../../../../src/hooks/scores/useStanding';
import {useStandingView} from '../../../../src/hooks/scores/useStandingView';
import {Filters, Loaded, SearchField, Toolbar, UnmatchedPeople} from '../../../components';
import DriverDrawer from './DriverDrawer';
import Movers from './Movers';
import StandingTable from './StandingTable';
import TierCounts from './TierCounts';

const WeekStanding = ({week, weekBefore}: {week: ScoreWeek; weekBefore?: ScoreWeek}): ReactNode => {
  const {t} = useTranslation('scores');
  const source = useStanding(week, weekBefore);
  const view = useStandingView(source.data);
  const [open, setOpen] = useState<Place>();
  const {all, rose, fell} = view.groups;
  const unmatched = useMemo(() => all.filter(place => !place.member), [all]);
  return (
    <Loaded source={source}>
      {standing => (
        <>
          <SimpleGrid cols={{base: 1, md: 3}}>
            <TierCounts standing={standing} />
            <Movers title={t('team.rose')} places={rose} />
            <Movers title={t('team.fell')} places={fell} />
          </SimpleGrid>
          <Toolbar>
            <Filters
              label={t('team.show')}
              options={view.groupOptions}
              value={view.group}
              onChange={group => view.change({group})}
            />
            <SearchField
              label={t('team.search')}
              search={view.search}
              onSearch={search => view.change({search})}
            />
          </Toolbar>
          <StandingTable view={view} goals={standing.goals} onOpen={setOpen} />
          <UnmatchedPeople named={unmatched} detail={t('review.unmatchedDetail')} />
          {open && (
            <DriverDrawer
              place={open}
              weekStart={week.weekStart}
              onClose={() => setOpen(undefined)}
            />
          )}
        </>
      )}
    </Loaded>
  );
};

export default WeekStanding;
