import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Route} from '../../../../domain/dispatch/routes';
import {Hero, Icon, Stack, Text, type IconName} from '../../../Components';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';

interface FactProps {
  icon: IconName;
  label: string;
  value: string | number | null;
}

const Fact = ({icon, label, value}: FactProps): ReactNode => {
  const {t} = useTranslation('home');
  const {onFillFaint} = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? t('route.unknown')}`}
      style={[styles.fact, {borderLeftColor: onFillFaint}]}>
      <View style={[styles.disc, {backgroundColor: onFillFaint}]}>
        <Icon name={icon} size={16} color="onFill" />
      </View>
      <Text variant="caption" color="onFill" center>
        {label}
      </Text>
      <Text variant="section" color="onFill" center>
        {value ?? '—'}
      </Text>
    </View>
  );
};

/** Its four facts stand on one line, or two by two where that is too narrow. */
const RouteHero = ({route}: {route: Route}): ReactNode => {
  const {t} = useTranslation('home');
  const format = useFormat();
  return (
    <Hero>
      <Stack row wrap justify="space-between" gap={2}>
        <Text variant="section" color="onFill" role="heading" aria-level={2}>
          {t(route.isExtra ? 'route.extra' : 'route.title')}
        </Text>
        <Text variant="label" color="onFill">
          {format.day(route.date)}
        </Text>
      </Stack>
      <View style={styles.facts}>
        <View style={styles.pair}>
          <Fact icon="navigate-outline" label={t('route.code')} value={route.code} />
          <Fact icon="location-outline" label={t('route.staging')} value={route.stagingLocation} />
        </View>
        <View style={styles.pair}>
          <Fact icon="cube-outline" label={t('route.packages')} value={route.packageCount} />
          <Fact
            icon="people-outline"
            label={t('route.standUp')}
            value={route.standUpTime && format.clock(route.standUpTime)}
          />
        </View>
      </View>
      {route.departureTime && (
        <Text variant="caption" color="onFill" center>
          {[t('route.departs', {time: route.departureTime}), route.serviceType]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
    </Hero>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -14,
    rowGap: 14,
    overflow: 'hidden',
  },
  // Pushes the divider that starts a line out of sight.
  pair: {flexDirection: 'row', flexGrow: 1, flexShrink: 1, marginLeft: -1},
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    borderLeftWidth: 1,
  },
  disc: {
    width: 32,
    height: 32,
    marginBottom: 4,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RouteHero;
