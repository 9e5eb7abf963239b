import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {chunksOf} from '../../../../domain/core/lists';
import {CHECKS, type Checks} from '../../../../domain/dispatch/readiness';
import {Icon, Stack, Text} from '../../../Components';

const Check = ({name, done}: {name: keyof Checks; done: boolean}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const color = done ? 'success' : 'secondary';
  return (
    <Stack
      row
      gap={3}
      accessible
      role="img"
      aria-label={t(`checks.${name}.${done ? 'done' : 'undone'}`)}
      style={styles.growing}>
      <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={14} color={color} />
      <Text variant="micro" color={color}>
        {t(`checks.${name}.short`)}
      </Text>
    </Stack>
  );
};

/** On one line, or two by two where that is too narrow. */
const CheckStrip = ({checks}: {checks: Checks}): ReactNode => (
  <Stack row wrap gap={4}>
    {chunksOf(CHECKS, 2).map((pair, index) => (
      <Stack key={index} row gap={4} style={styles.growing}>
        {pair.map(name => (
          <Check key={name} name={name} done={checks[name]} />
        ))}
      </Stack>
    ))}
  </Stack>
);

const styles = StyleSheet.create({growing: {flexGrow: 1}});

export default CheckStrip;
