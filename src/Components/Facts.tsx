import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Stack from './Stack';
import Text from './Text';

interface Props {
  facts: {label: string; value: string | null}[];
}

/** Each value stands opposite its label, or below it when the two don't fit on a line. */
const Facts = ({facts}: Props): ReactNode => (
  <Stack>
    {facts.map(({label, value}) => (
      <View key={label} style={styles.fact}>
        <Text variant="secondary">{label}</Text>
        <Text variant="label" selectable>
          {value || '—'}
        </Text>
      </View>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});

export default Facts;
