import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Punch} from '../../../../domain/timeclock/punches';
import type {Entry} from '../../../../domain/timeclock/timecards';
import {IconTile, Pill, Stack, Text} from '../../../Components';
import {useEntryText} from '../../../hooks/timeclock/useEntryText';
import type {Pending} from '../../../services/outbox/pending';

const LOOKS = {
  in: {icon: 'log-in-outline', tone: 'success'},
  mealStart: {icon: 'restaurant-outline', tone: 'caution'},
  mealEnd: {icon: 'play-outline', tone: 'caution'},
  out: {icon: 'log-out-outline', tone: 'accent'},
  forgotOut: {icon: 'create-outline', tone: 'accent'},
} as const;

interface Props {
  entry: Entry;
  unjudged: Pending<Punch> | undefined;
}

const EntryRow = ({entry, unjudged}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const text = useEntryText();
  const counts = entry.verdict === 'accepted';
  const {icon, tone} = LOOKS[entry.type];
  const title = t(`types.${entry.type}`);
  const standing = text.standing(entry);
  const unsent = unjudged?.recordSent === false;
  return (
    <Stack role="group" aria-label={`${title}, ${text.time(entry)}`} gap={4} style={styles.row}>
      <Stack row gap={10}>
        <IconTile icon={icon} tone={counts ? tone : 'neutral'} size={30} />
        <Text variant="strong" color={counts ? 'text' : 'secondary'} grow>
          {title}
        </Text>
        <Text
          variant="strong"
          color={counts ? 'text' : 'secondary'}
          style={!counts && styles.struck}>
          {text.time(entry)}
        </Text>
      </Stack>
      {(standing || unsent) && (
        <Stack row wrap gap={6} style={styles.indented}>
          {standing && <Pill {...standing} />}
          {unsent && <Pill tone="caution" label={t('standing.unsent')} />}
        </Stack>
      )}
      {text.history(entry).map(line => (
        <Text key={line} variant="caption" style={styles.indented}>
          {line}
        </Text>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 12, paddingVertical: 9},
  indented: {paddingLeft: 40},
  struck: {textDecorationLine: 'line-through'},
});

export default EntryRow;
