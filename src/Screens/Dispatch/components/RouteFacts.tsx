import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Route} from '../../../../domain/dispatch/routes';
import {Hero, Stack, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';

const RouteFacts = ({route, helpers}: {route: Route; helpers: string[]}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  const facts = [
    ['stagingLocation', route.stagingLocation],
    ['packageCount', route.packageCount],
    ['standUpTime', route.standUpTime && format.clock(route.standUpTime)],
    ['departureTime', route.departureTime && format.clock(route.departureTime)],
  ] as const;
  return (
    <Hero>
      <Stack gap={2}>
        <Text variant="section" color="onFill">
          {format.day(route.date, 'long')}
        </Text>
        {route.serviceType !== null && (
          <Text variant="caption" color="onFill">
            {route.serviceType}
          </Text>
        )}
      </Stack>
      <Stack row wrap align="flex-start" gap={12}>
        {facts.map(([field, value]) => (
          <Stack key={field} gap={0} style={styles.fact}>
            <Text variant="caption" color="onFill">
              {t(`fields.${field}`)}
            </Text>
            <Text variant="header" color="onFill">
              {value ?? '—'}
            </Text>
          </Stack>
        ))}
      </Stack>
      {helpers.length > 0 && (
        <Text variant="caption" color="onFill">
          {t('helpers', {names: helpers.join(', ')})}
        </Text>
      )}
    </Hero>
  );
};

const styles = StyleSheet.create({fact: {flexGrow: 1, flexBasis: '40%'}});

export default RouteFacts;
