import {Group, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../../domain/scores/standing';
import {Card} from '../../../components';
import MovementText from './MovementText';

const SHOWN = 4;

const Movers = ({title, places}: {title: string; places: Place[]}): ReactNode => {
  const {t} = useTranslation('scores');
  return (
    <Card title={title}>
      <Stack gap={6}>
        {places.slice(0, SHOWN).map(({id, displayName, movement}) => (
          <Group key={id} justify="space-between" gap="sm" wrap="nowrap">
            <Text size="sm" truncate>
              {displayName}
            </Text>
            <MovementText movement={movement} />
          </Group>
        ))}
        {places.length === 0 && (
          <Text size="sm" c="dimmed">
            {t('team.noMovers')}
          </Text>
        )}
      </Stack>
    </Card>
  );
};

export default Movers;
