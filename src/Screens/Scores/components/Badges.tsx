import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {dayAt} from '../../../../domain/core/time';
import {STREAK_WEEKS} from '../../../../domain/scores/badges';
import {badges, type Badge} from '../../../../domain/scores/records';
import {Card, IconTile, Section, Stack, Text, type IconName} from '../../../Components';
import type {Tone} from '../../../constant/colors';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {useFormat} from '../../../hooks/useFormat';

const LOOKS: Record<Badge['kind'], {icon: IconName; tone: Tone}> = {
  topTier: {icon: 'trophy', tone: 'caution'},
  streak: {icon: 'flame', tone: 'danger'},
  mostImproved: {icon: 'rocket', tone: 'success'},
  byHand: {icon: 'ribbon', tone: 'accent'},
};

const Badges = ({holders}: {holders: string[]}): ReactNode => {
  const {t} = useTranslation('scores');
  const {timezone} = useCompany().org;
  const format = useFormat();
  const {data: held = []} = useList({
    collection: badges,
    where: [['holder', 'in', holders]],
    orderBy: [['awardedAt', 'desc']],
    limit: 30,
  });
  if (held.length === 0) return null;
  return (
    <Section title={t('badges.title')}>
      <Stack row wrap align="stretch" gap={10}>
        {held.map(({id, kind, name, awardedAt}) => (
          <Card key={id} style={styles.badge}>
            <IconTile {...LOOKS[kind]} size={52} />
            <Stack gap={0}>
              <Text variant="strong" center>
                {kind === 'byHand' ? name : t(`badges.${kind}`, {weeks: STREAK_WEEKS})}
              </Text>
              <Text variant="caption" center>
                {kind === 'byHand' ? format.day(dayAt(awardedAt, timezone), 'withYear') : name}
              </Text>
            </Stack>
          </Card>
        ))}
      </Stack>
    </Section>
  );
};

const styles = StyleSheet.create({badge: {flexGrow: 1, flexBasis: '40%', alignItems: 'center'}});

export default Badges;
