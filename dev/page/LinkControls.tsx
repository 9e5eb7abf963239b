import {Button, Radio, Stack, Switch} from '@mantine/core';
import {useInterval} from '@mantine/hooks';
import {useState, type ReactNode} from 'react';
import Card from '../../panel/components/Card';
import {LINK_CHANNEL} from '../browser/settings';
import {LINK_MODES, LINK_PATH, type LinkMode, type LinkState} from '../gateway/linkState';
import {askGateway} from './askGateway';
import {relaunchApp} from './phoneFrame';

const LABELS: Record<LinkMode, string> = {
  good: 'Good signal',
  weak: 'Weak link',
  dead: 'Bars, but nothing gets through',
  failing: 'The server fails every write',
  airplane: 'Airplane mode',
};

const LinkControls = (): ReactNode => {
  const [link, setLink] = useState<LinkState>({mode: 'good', cutNextUpload: false});
  useInterval(() => void askGateway<LinkState>(LINK_PATH).then(setLink), 1000, {autoInvoke: true});

  async function change(next: Partial<LinkState>): Promise<void> {
    setLink({...link, ...next});
    await askGateway(LINK_PATH, next);
    new BroadcastChannel(LINK_CHANNEL).postMessage(null);
  }

  return (
    <Card title="Signal">
      <Radio.Group
        aria-label="Signal"
        value={link.mode}
        onChange={mode => change({mode: mode as LinkMode})}>
        <Stack gap="xs">
          {LINK_MODES.map(mode => (
            <Radio key={mode} value={mode} label={LABELS[mode]} />
          ))}
        </Stack>
      </Radio.Group>
      <Switch
        label="Cut the next upload at 50%"
        checked={link.cutNextUpload}
        onChange={({target}) => change({cutNextUpload: target.checked})}
      />
      <Button variant="default" onClick={() => relaunchApp()}>
        Quit and reopen the app
      </Button>
    </Card>
  );
};

export default LinkControls;
