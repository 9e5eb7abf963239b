import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {workingShiftOf} from '../../../../domain/dispatch/personDay';
import type {Candidate} from '../../../../domain/dispatch/replacement';
import {CardHeading, Pill, Stack, Touch} from '../../../Components';
import {TARGET} from '../../../constant/measures';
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
    <View>
      <Touch disabled={disabled} haptic="choice" onPress={onChoose} style={styles.choice}>
        <View style={styles.besideCall}>
          <CardHeading
            title={member.displayName}
            subtitle={
              weekMinutes > 0
                ? t('cover.hours', {duration: format.duration(weekMinutes)})
                : t('cover.noHours')
            }
          />
        </View>
        <Stack row wrap gap={4}>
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
      </Touch>
      <View style={styles.call}>
        <CallButton name={member.displayName} number={number} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  choice: {gap: 8, padding: 12},
  besideCall: {paddingRight: TARGET},
  call: {position: 'absolute', top: 10, right: 10},
});

export default CandidateRow;
