import {Button, Flex, Text, ThemeIcon} from '@mantine/core';
import {Dropzone} from '@mantine/dropzone';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudUploadOutline} from 'react-icons/io5';
import {MAX_FILE_MB} from '../../../../domain/imports/limits';

interface Props {
  compact: boolean;
  busy: boolean;
  onDrop(files: File[]): void;
}

const DropArea = ({compact, busy, onDrop}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const openPicker = useRef<() => void>(null);
  return (
    <Dropzone
      openRef={openPicker}
      onDrop={onDrop}
      loading={busy}
      activateOnClick={false}
      activateOnKeyboard={false}
      enablePointerEvents
      inputProps={{'aria-label': t('drop.files')}}
      radius="lg"
      px="md"
      py={compact ? 'md' : 48}>
      <Flex direction={compact ? 'row' : 'column'} align="center" gap="md" wrap="wrap">
        <ThemeIcon variant="light" color="accent" size={compact ? 44 : 80} radius="50%">
          <IoCloudUploadOutline size={compact ? 22 : 40} aria-hidden />
        </ThemeIcon>
        <Flex
          direction="column"
          flex={compact ? '1 1 160px' : undefined}
          ta={compact ? 'left' : 'center'}>
          <Text fw={700} size={compact ? 'md' : 'lg'}>
            {t(compact ? 'drop.more' : 'drop.title')}
          </Text>
          <Text c="dimmed" size="sm" visibleFrom={compact ? 'xs' : undefined}>
            {t('drop.detail', {max: MAX_FILE_MB})}
          </Text>
        </Flex>
        <Button
          w={{base: '100%', xs: 'auto'}}
          variant={compact ? 'default' : 'filled'}
          onClick={() => openPicker.current?.()}>
          {t('drop.choose')}
        </Button>
      </Flex>
    </Dropzone>
  );
};

export default DropArea;
