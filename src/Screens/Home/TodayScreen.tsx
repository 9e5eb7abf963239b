import type {ReactNode} from 'react';
import {Loaded, Screen, Stack} from '../../Components';
import {useMyWork} from '../../hooks/data/useMyWork';
import Slot from '../../Navigations/Slot';
import Assignment from './components/Assignment';
import Greeting from './components/Greeting';
import Shortcuts from './components/Shortcuts';
import UnsentBanner from './components/UnsentBanner';

const TodayScreen = (): ReactNode => (
  <Screen heading={<Greeting />} actions={<Slot name="headerAction" />}>
    <Slot name="todayBanner" />
    <Loaded source={useMyWork()}>{work => <Assignment work={work} />}</Loaded>
    <Slot name="todayVan" />
    <UnsentBanner />
    <Slot name="todayStatus" />
    <Shortcuts />
    <Stack row wrap align="stretch" gap={12}>
      <Slot name="todayWaiting" />
    </Stack>
    <Slot name="todayFooter" />
  </Screen>
);

export default TodayScreen;
