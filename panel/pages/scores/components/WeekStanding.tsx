import {Group, SegmentedControl, SimpleGrid, TextInput} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSearchOutline} from 'react-icons/io5';
import type {ScoreWeek} from '../../../../domain/scores/records';
import type {Place} from '../../../../domain/scores/standing';
import {useStanding} from '../../../../src/hooks/scores/useStanding';
import {useStandingView} from '../../../../src/hooks/scores/useStandingView';
import {Loaded} from '../../../components';
import UnmatchedPeople from '../../imports/components/UnmatchedPeople';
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
          <Group>
            <TextInput
              type="search"
              aria-label={t('team.search')}
              placeholder={t('team.search')}
              leftSection={<IoSearchOutline aria-hidden />}
              value={view.search}
              onChange={event => view.change({search: event.currentTarget.value})}
              w={280}
            />
            <SegmentedControl
              aria-label={t('team.show')}
              data={view.groupOptions}
              value={view.group}
              onChange={group => view.change({group})}
            />
          </Group>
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
