import {Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChevronBack, IoChevronForward} from 'react-icons/io5';
import type {Paging} from '../../hooks/usePaging';
import IconButton from '../controls/IconButton';

interface Props extends Paging<unknown> {
  onTurn?(): void;
}

const Pager = ({shown, skipped, total, hasNext, turn, onTurn}: Props): ReactNode => {
  const {t} = useTranslation();
  const step = (pages: 1 | -1) => () => {
    turn(pages);
    onTurn?.();
  };
  if (skipped === 0 && !hasNext) return null;
  return (
    <Group justify="flex-end" gap="xs" p="sm">
      <Text size="sm" c="dimmed" aria-live="polite">
        {t('panel.rowsShown', {from: skipped + 1, to: skipped + shown.length, total})}
      </Text>
      <IconButton
        variant="default"
        Icon={IoChevronBack}
        label={t('panel.previousPage')}
        disabled={skipped === 0}
        onClick={step(-1)}
      />
      <IconButton
        variant="default"
        Icon={IoChevronForward}
        label={t('panel.nextPage')}
        disabled={!hasNext}
        onClick={step(1)}
      />
    </Group>
  );
};

export default Pager;
