import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStatus} from '../../../../domain/dispatch/readiness';
import {Card, Divider, Icon, Pill, Stack, Text, Touch, type IconName} from '../../../Components';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useStatusLook} from '../../../hooks/dispatch/useStatusLook';
import {useNavigate} from '../../../Navigations/useNavigate';
import CheckStrip from './CheckStrip';
import SpareVanButton from './SpareVanButton';

const RouteCard = ({day, status}: {day: Day; status: RouteStatus}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const navigate = useNavigate();
  const look = useStatusLook()(status);
  const {route, driver, van, checks} = status;
  const facts: [IconName, string | null][] = [
    ['bus-outline', van?.label ?? t('noVan')],
    ['location-outline', route.stagingLocation],
    [
      'cube-outline',
      route.packageCount === null ? null : t('packages', {count: route.packageCount}),
    ],
  ];
  return (
    <Card label={route.code} outline={look.tone === 'danger' ? 'danger' : undefined}>
      <Touch onPress={() => navigate.to('Route', {date: route.date, routeId: route.id})}>
        <Stack>
          <Stack row align="flex-start">
            <Stack row wrap grow align="baseline" style={{rowGap: 0}}>
              <Text variant="section" color="brandText">
                {route.code}
              </Text>
              {driver && (
                <Text variant="strong" numberOfLines={2}>
                  {driver.displayName}
                </Text>
              )}
              {route.isExtra && (
                <Text variant="overline" color="accent">
                  {t('extra')}
                </Text>
              )}
            </Stack>
            <Pill {...look} />
          </Stack>
          <Stack row wrap gap={12} style={{rowGap: 2}}>
            {facts.map(([icon, fact]) =>
              fact ? (
                <Stack key={icon} row gap={4}>
                  <Icon name={icon} size={14} color="secondary" />
                  <Text variant="caption">{fact}</Text>
                </Stack>
              ) : null,
            )}
          </Stack>
          {checks && driver && (
            <>
              <Divider />
              <CheckStrip checks={checks} />
            </>
          )}
        </Stack>
      </Touch>
      {van && status.spare && <SpareVanButton key={route.id} day={day} status={status} />}
    </Card>
  );
};

export default memo(RouteCard);
