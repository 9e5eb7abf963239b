import {Button, Group, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import Card from '../../panel/components/Card';
import {relaunchApp} from '../page/phoneFrame';
import type {Mail} from './accountsView';

const MailControls = ({mail}: {mail: Mail[]}): ReactNode => (
  <Card title="Mail">
    <Stack gap="xs" mah={220} style={{overflowY: 'auto'}}>
      {mail.length === 0 && (
        <Text size="sm" c="dimmed">
          Invitations, sign-in links and password resets show here until they are used.
        </Text>
      )}
      {mail.map(({email, subject, appLink, panelLink}) => (
        <Group key={appLink} role="group" aria-label={email} gap={6} wrap="nowrap">
          <Stack gap={0} flex={1} miw={0}>
            <Text size="sm" fw={600}>
              {subject}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {email}
            </Text>
          </Stack>
          <Button size="xs" variant="light" onClick={() => relaunchApp(appLink)}>
            Phone
          </Button>
          <Button size="xs" variant="default" component="a" href={panelLink} target="_blank">
            Panel
          </Button>
        </Group>
      ))}
    </Stack>
  </Card>
);

export default MailControls;
