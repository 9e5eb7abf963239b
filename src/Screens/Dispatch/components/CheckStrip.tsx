import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CHECKS, type Checks} from '../../../../domain/dispatch/readiness';
import {Icon, Stack, Text} from '../../../Components';

const CheckStrip = ({checks}: {checks: Checks}): ReactNode => {
  const {t} = useTranslation('dispatch');
  return (
    <Stack row wrap justify="space-between" gap={4}>
      {CHECKS.map(check => {
        const done = checks[check];
        const color = done ? 'success' : 'secondary';
        return (
          <Stack
            key={check}
            row
            gap={3}
            accessible
            role="img"
            aria-label={t(`checks.${check}.${done ? 'done' : 'undone'}`)}>
            <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={16} color={color} />
            <Text variant="micro" color={color}>
              {t(`checks.${check}.short`)}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
};

export default CheckStrip;
