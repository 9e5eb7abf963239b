import {Alert, Button, Group, Progress, Stack, Text} from '@mantine/core';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../../../src/hooks/useAction';
import type {RunImport} from '../importReview';
import {useFileControls} from './FileContext';

interface Props {
  label: string;
  disabled?: boolean;
  run: RunImport;
  /** Shown beside the button: a last option, or a word on what will happen. */
  children?: ReactNode;
}

/** A review's last row, kept in view. It shows progress and failure, and joins the page's "Import all". */
const ConfirmImport = ({label, disabled = false, run, children}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const {offer, finish} = useFileControls();
  const [progress, setProgress] = useState<{done: number; total: number}>();
  const action = useAction(
    async (onSuccess?: () => void) => {
      setProgress(undefined);
      finish(await run((done, total) => setProgress({done, total})));
      onSuccess?.();
    },
    {inline: true},
  );

  const latest = useRef({offer, action});
  useEffect(() => {
    latest.current = {offer, action};
  });
  useEffect(() => {
    if (disabled) return undefined;
    const controls = latest.current;
    controls.offer(async () => {
      let worked = false;
      await latest.current.action.run(() => (worked = true));
      return worked;
    });
    return () => controls.offer(null);
  }, [disabled]);

  return (
    <Stack
      pos={{xs: 'sticky'}}
      bottom={0}
      py="sm"
      mb={-12}
      bg="var(--card)"
      style={{zIndex: 3, borderTop: '1px solid var(--divider)'}}>
      {action.error && <Alert color="danger">{action.error}</Alert>}
      <Group justify="flex-end">
        <Stack gap={4} flex="1 1 240px">
          {action.busy ? (
            <>
              <Text size="sm" c="dimmed">
                {progress ? t('progress', progress) : t('importing')}
              </Text>
              <Progress
                aria-label={t('importing')}
                color="accent"
                animated
                value={progress ? (100 * progress.done) / progress.total : 100}
              />
            </>
          ) : (
            <Text component="div" fz={13} c="dimmed">
              {children}
            </Text>
          )}
        </Stack>
        <Button
          w={{base: '100%', xs: 'auto'}}
          disabled={disabled && !action.busy}
          loading={action.busy}
          onClick={() => void action.run()}>
          {label}
        </Button>
      </Group>
    </Stack>
  );
};

export default ConfirmImport;
