import {Button, type ButtonProps} from '@mantine/core';
import {useIsFetching} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPrintOutline} from 'react-icons/io5';

/** Waits for the page's photos and files, so that none is missing from the paper. */
const PrintButton = (look: Pick<ButtonProps, 'variant' | 'disabled'>): ReactNode => {
  const {t} = useTranslation();
  return (
    <Button
      {...look}
      leftSection={<IoPrintOutline aria-hidden />}
      loading={useIsFetching() > 0}
      onClick={() => window.print()}>
      {t('print')}
    </Button>
  );
};

export default PrintButton;
