import type {ReactNode} from 'react';
import {Hero, Icon, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useClockText} from '../hooks/useClockText';

const ClockHero = (): ReactNode => {
  const {today} = useCompany();
  const format = useFormat();
  const {title, detail, icon} = useClockText();
  return (
    <Hero>
      <Stack row>
        <Text variant="label" color="onFill" grow>
          {format.day(today, 'long')}
        </Text>
        <Text variant="label" color="onFill">
          {format.time(useNow())}
        </Text>
      </Stack>
      <Stack row gap={12}>
        <Stack grow gap={2}>
          <Text variant="headline" color="onFill" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="onFill">{detail}</Text>
        </Stack>
        <Icon name={icon} size={44} color="onFill" />
      </Stack>
    </Hero>
  );
};

export default ClockHero;
