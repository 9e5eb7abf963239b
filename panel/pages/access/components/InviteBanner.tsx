import {Alert, Button, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoMailOutline} from 'react-icons/io5';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useInvite} from '../hooks/useInvite';

const InviteBanner = ({memberIds}: {memberIds: string[]}): ReactNode => {
  const {t} = useTranslation('company');
  const {confirm} = useFeedback();
  const invite = useInvite();
  const count = memberIds.length;
  async function inviteAll(): Promise<void> {
    const agreed = await confirm({
      title: t('invite.all', {count}),
      message: t('invite.explanation'),
      confirmLabel: t('invite.confirm'),
    });
    if (agreed) await invite.run(memberIds);
  }
  if (count === 0 && !invite.busy) return null;
  return (
    <Alert role="status" color="accent" py="xs">
      <Group justify="space-between">
        <Text size="sm" fw={600}>
          {invite.busy ? invite.progress : t('invite.waiting', {count})}
        </Text>
        <Button
          leftSection={<IoMailOutline aria-hidden />}
          loading={invite.busy}
          onClick={inviteAll}>
          {t('invite.all', {count})}
        </Button>
      </Group>
    </Alert>
  );
};

export default InviteBanner;
