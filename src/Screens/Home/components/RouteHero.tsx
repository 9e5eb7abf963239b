import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Route} from '../../../../domain/dispatch/routes';
import {Hero, Icon, Stack, Text, type IconName} from '../../../Components';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';

const RouteHero = ({route}: {route: Route}): ReactNode => {
  const {t} = useTranslation('home');
  const format = useFormat();
  const {onFillFaint} = useColors();
  const facts: [IconName, string, string | undefined | null][] = [
    ['navigate-outline', t('route.code'), route.code],
    ['location-outline', t('route.staging'), route.stagingLocation],
    ['cube-outline', t('route.packages'), route.packageCount?.toString()],
    ['people-outline', t('route.standUp'), route.standUpTime && format.clock(route.standUpTime)],
  ];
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
      <Stack row wrap align="stretch" gap={0} style={styles.facts}>
        {facts.map(([icon, label, value], index) => (
          <View
            key={icon}
            accessible
            role="group"
            aria-label={`${label}: ${value ?? t('route.unknown')}`}
            style={[styles.fact, index > 0 && {borderLeftWidth: 1, borderLeftColor: onFillFaint}]}>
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
        ))}
      </Stack>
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
  facts: {marginHorizontal: -14, rowGap: 14},
  fact: {flexGrow: 1, maxWidth: '100%', alignItems: 'center', gap: 2, paddingHorizontal: 3},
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
