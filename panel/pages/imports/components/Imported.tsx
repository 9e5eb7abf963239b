import {Button, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {IoCheckmarkCircle} from 'react-icons/io5';
import {Link} from 'react-router';
import type {ImportOutcome} from '../importReview';

const Imported = ({outcome: {message, next}}: {outcome: ImportOutcome}): ReactNode => (
  <Group bg="var(--successTint)" bdrs="md" px="md" py="sm" gap="sm">
    <IoCheckmarkCircle size={22} color="var(--success)" aria-hidden />
    <Text role="status" size="sm" fw={600} flex="1 1 240px">
      {message}
    </Text>
    {next && (
      <Button component={Link} to={next.to} variant="default">
        {next.label}
      </Button>
    )}
  </Group>
);

export default Imported;
