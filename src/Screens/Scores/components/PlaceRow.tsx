import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {gradeOf, resultIn, type Goal} from '../../../../domain/scores/metrics';
import type {Place} from '../../../../domain/scores/standing';
import {Card, Chevron, Pill, Stack, Text} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import {gradeTone} from '../../../hooks/scores/tones';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';
import {useNavigate} from '../../../Navigations/useNavigate';
import TierPill from './TierPill';

interface Props {
  place: Place;
  /** Shown in place of the overall score. */
  metric: Goal | undefined;
  weekStart: string;
}

const PlaceRow = ({place, metric, weekStart}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const words = useScoreWording();
  const navigate = useNavigate();
  const {transporterId: scoreId, displayName: name, member} = place;
  const result = metric && resultIn(place, metric.key);
  const grade = result && gradeOf(result, metric);
  const movement = words.movement(place.movement);
  return (
    <Card
      onPress={() => navigate.to('DriverScores', {scoreId, name, weekStart, memberId: member?.id})}
      style={styles.card}>
      <Text variant="section" color="secondary" center style={styles.rank}>
        {place.rank}
      </Text>
      <Stack grow gap={4}>
        <Text variant="strong">{name}</Text>
        <Stack row wrap gap={6}>
          <TierPill tier={place.standing} />
          {!member && can('readAll', 'members') && (
            <Pill icon="unlink-outline" label={t('team.unmatched')} />
          )}
          {movement && (
            <Text variant="caption" color={movement.tone}>
              {movement.text}
            </Text>
          )}
        </Stack>
      </Stack>
      <Text variant="section" color={grade && gradeTone(grade)} style={styles.value}>
        {metric ? words.reading(result) : place.overall.text}
      </Text>
      <Chevron />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 12, borderRadius: radius.control},
  rank: {minWidth: 24, flexShrink: 0},
  value: {maxWidth: '35%'},
});

export default memo(PlaceRow);
