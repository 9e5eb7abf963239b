import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Chevron from './Chevron';
import type {IconName} from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

interface Props {
  icon: IconName;
  label: string;
  count: number;
  onPress(): void;
}

/** A count on Today of what waits for this person. Zero shows nothing. */
const WaitingCard = ({icon, label, count, onPress}: Props): ReactNode =>
  count > 0 && (
    <Card label={`${label}: ${count}`} onPress={onPress} style={styles.half}>
      <Stack row gap={10}>
        <IconTile icon={icon} tone="caution" square />
        <Text variant="title" grow>
          {count}
        </Text>
        <Chevron />
      </Stack>
      <Text variant="label" color="secondary">
        {label}
      </Text>
    </Card>
  );

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexBasis: '40%', gap: 6, justifyContent: 'flex-start'},
});

export default WaitingCard;
