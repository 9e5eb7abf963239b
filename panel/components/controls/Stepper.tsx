import {Button, Group} from '@mantine/core';
import type {ReactNode} from 'react';
import {IoChevronBack, IoChevronForward} from 'react-icons/io5';
import {addDays} from '../../../domain/core/time';
import IconButton from './IconButton';

export interface DateChoice {
  value: string;
  onChange(date: string): void;
}

interface Props extends DateChoice {
  days: number;
  /** The date that `labels.home` returns to. */
  home: string;
  labels: Record<'previous' | 'next' | 'home', string>;
  children: ReactNode;
}

const Stepper = ({value, onChange, days, home, labels, children}: Props): ReactNode => (
  <Group gap={6} mr="auto" w={{base: '100%', xs: 'auto'}}>
    <Group gap={6} wrap="nowrap" flex="auto">
      <IconButton
        variant="default"
        Icon={IoChevronBack}
        label={labels.previous}
        onClick={() => onChange(addDays(value, -days))}
      />
      {children}
      <IconButton
        variant="default"
        Icon={IoChevronForward}
        label={labels.next}
        onClick={() => onChange(addDays(value, days))}
      />
    </Group>
    <Button
      variant="subtle"
      px="sm"
      flex="auto"
      visibleFrom={value === home ? 'xs' : undefined}
      onClick={() => onChange(home)}>
      {labels.home}
    </Button>
  </Group>
);

export default Stepper;
