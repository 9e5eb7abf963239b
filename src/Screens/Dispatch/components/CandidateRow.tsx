import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {workingShiftOf} from '../../../../domain/dispatch/personDay';
import type {Candidate} from '../../../../domain/dispatch/replacement';
import {Avatar, Pill, Stack, Text, Touch} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import CallButton from './CallButton';

interface Props {
  candidate: Candidate;
  number: string | null | undefined;
  disabled: boolean;
  onChoose(): void;
}

const CandidateRow = ({candidate, number, disabled, onChoose}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  const {member, availability, qualified, overtime, weekMinutes} = candidate;
  const duty = workingShiftOf(candidate)?.kind ?? 'off';
  return (
    <Stack row style={styles.row}>
      <Touch disabled={disabled} haptic="choice" onPress={onChoose} style={styles.choice}>
        <Avatar name={member.displayName} size={36} />
        <Stack grow gap={2}>
          <Text variant="strong">{member.displayName}</Text>
          <Text variant="caption">
            {weekMinutes > 0
              ? t('cover.hours', {duration: format.duration(weekMinutes)})
              : t('cover.noHours')}
          </Text>
          <Stack row wrap gap={4} style={styles.reasons}>
            <Pill label={t(`duties.${duty}`)} tone={duty === 'standby' ? 'accent' : 'neutral'} />
            {availability === 'preferred' && (
              <Pill label={t('availability.preferred')} tone="accent" icon="star" />
            )}
            {qualified === true && (
              <Pill label={t('cover.qualified')} tone="success" icon="checkmark" />
            )}
            {qualified === false && (
              <Pill label={t('cover.unqualified')} tone="danger" icon="close" />
            )}
            {overtime && <Pill label={t('cover.overtime')} tone="caution" icon="time-outline" />}
          </Stack>
        </Stack>
      </Touch>
      <CallButton name={member.displayName} number={number} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: {paddingRight: 10},
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 12,
    paddingRight: 0,
  },
  reasons: {marginTop: 4},
});

export default CandidateRow;
