import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isWorking} from '../../../domain/schedule/shifts';
import {Avatar, Group, Hero, Row, Screen, Stack, StatTile, Text} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useMyWork} from '../../hooks/data/useMyWork';
import {useColors} from '../../hooks/useColors';
import {useWording} from '../../hooks/useWording';
import Slot from '../../Navigations/Slot';
import {useDestinations} from '../../Navigations/useDestinations';
import {useNavigate} from '../../Navigations/useNavigate';

const GROUPS = ['team', 'mine', 'support'] as const;

const WorkScreen = (): ReactNode => {
  const {t} = useTranslation(['home', 'common']);
  const {me, org, today} = useCompany();
  const wording = useWording();
  const navigate = useNavigate();
  const destinations = useDestinations();
  const coming = useMyWork().data?.coming.shifts.filter(
    shift => shift.date >= today && isWorking(shift),
  );
  return (
    <Screen>
      <Stack gap={2}>
        <Hero style={styles.banner}>
          <Text variant="label" color="onFill" center>
            {org.name}
          </Text>
        </Hero>
        <View style={[styles.avatar, {backgroundColor: useColors().page}]}>
          <Avatar name={me.displayName} size={84} />
        </View>
        <Text variant="title" role="heading" center>
          {me.displayName}
        </Text>
        <Text color="secondary" center>
          {t(`common:roles.${me.role}`)}
        </Text>
      </Stack>
      <Stack row align="stretch">
        <StatTile
          label={t('work.comingShifts')}
          value={coming?.length ?? '—'}
          onPress={() => navigate.to('Schedule', {view: 'shifts'})}
        />
        <Slot name="workStat" />
      </Stack>
      {GROUPS.map(group => (
        <Group key={group} title={t(`work.groups.${group}`)}>
          {destinations
            .filter(destination => destination.group === group)
            .map(({screen, label, icon, tone}) => (
              <Row
                key={screen}
                icon={icon}
                tone={tone}
                title={wording(label)}
                onPress={() => navigate.to(screen)}
              />
            ))}
        </Group>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: {paddingBottom: 68},
  avatar: {alignSelf: 'center', marginTop: -50, padding: 4, borderRadius: 46},
});

export default WorkScreen;
