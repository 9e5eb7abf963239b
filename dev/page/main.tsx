import '@mantine/core/styles.css';
import '../../panel/shell/panel.css';
import {Anchor, Box, Group, MantineProvider, SimpleGrid, Stack, Title} from '@mantine/core';
import {mount} from '../../panel/mount';
import {createPanelTheme, themeVariables} from '../../panel/shell/theme';
import AccountControls from '../accounts/AccountControls';
import {panelBeside} from '../localBackend';
import PushControls from '../push/PushControls';
import ScannerControls from '../timeclock/ScannerControls';
import WeatherControls from '../weather/WeatherControls';
import LinkControls from './LinkControls';
import PhoneControls from './PhoneControls';
import {PHONE_FRAME} from './phoneFrame';

mount(
  <MantineProvider
    theme={createPanelTheme('Close')}
    cssVariablesResolver={themeVariables}
    defaultColorScheme="auto">
    <Group align="flex-start" justify="center" gap="xl" p="md">
      <Box
        pos={{md: 'sticky'}}
        top={16}
        p={10}
        bdrs={38}
        bg="var(--night)"
        bd="1px solid var(--outline)">
        <iframe
          name={PHONE_FRAME}
          title="Vanward phone app"
          src="/app"
          allow="camera; clipboard-write"
          style={{
            display: 'block',
            width: 390,
            height: 'clamp(600px, 100vh - 54px, 844px)',
            border: 0,
            borderRadius: 28,
          }}
        />
      </Box>
      <Stack flex="1 1 320px" maw={820}>
        <Group justify="space-between">
          <Title order={1} size={22}>
            Controls
          </Title>
          <Anchor href={panelBeside(window.location.origin)} target="_blank" fw={600}>
            Open the web panel
          </Anchor>
        </Group>
        <SimpleGrid cols={{base: 1, lg: 2}}>
          <Stack>
            <AccountControls />
            <ScannerControls />
            <WeatherControls />
          </Stack>
          <Stack>
            <LinkControls />
            <PhoneControls />
            <PushControls />
          </Stack>
        </SimpleGrid>
      </Stack>
    </Group>
  </MantineProvider>,
);
