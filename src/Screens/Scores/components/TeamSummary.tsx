import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Hero, Stack, Text} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';
import type {Standing} from '../../../hooks/scores/useStanding';
import {useColors} from '../../../hooks/useColors';

const TeamSummary = ({standing: {week, places, tiers}}: {standing: Standing}): ReactNode => {
  const {t} = useTranslation('scores');
  const words = useScoreWording();
  const {onFillFaint} = useColors();
  return (
    <Hero night>
      <Stack row wrap justify="space-between" gap={2}>
        <Text variant="section" color="onFill">
          {words.dates(week.weekStart)}
        </Text>
        <Text variant="label" color="onFill">
          {t('driverCount', {count: places.length})}
        </Text>
      </Stack>
      <Stack row wrap align="stretch" gap={6}>
        {tiers.map(({standing, rows}) => (
          <View
            key={standing}
            accessible
            role="group"
            aria-label={`${words.standing(standing)}: ${rows.length}`}
            style={[styles.tier, {backgroundColor: onFillFaint}]}>
            <Text variant="title" color="onFill" center>
              {rows.length}
            </Text>
            <Text variant="micro" color="onFill" center>
              {words.standing(standing)}
            </Text>
          </View>
        ))}
      </Stack>
    </Hero>
  );
};

const styles = StyleSheet.create({
  tier: {flexGrow: 1, minWidth: 56, maxWidth: '100%', padding: 6, borderRadius: radius.control},
});

export default TeamSummary;
