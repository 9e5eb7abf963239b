import {Button, CopyButton} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmark, IoCopyOutline} from 'react-icons/io5';

const CopyText = ({label, text}: {label: string; text: string}): ReactNode => {
  const {t} = useTranslation('access');
  return (
    <CopyButton value={text}>
      {({copied, copy}) => (
        <Button
          variant="default"
          leftSection={copied ? <IoCheckmark aria-hidden /> : <IoCopyOutline aria-hidden />}
          onClick={copy}>
          {copied ? t('copied') : label}
        </Button>
      )}
    </CopyButton>
  );
};

export default CopyText;
