import {NavLink, ScrollArea, Text} from '@mantine/core';
import {useInterval} from '@mantine/hooks';
import {useState, type ReactNode} from 'react';
import Card from '../../panel/components/Card';
import {askGateway} from '../page/askGateway';
import {TRAY_PATH, type TrayEntry} from './protocol';

const PushControls = (): ReactNode => {
  const [tray, setTray] = useState<TrayEntry[]>([]);
  const refresh = (body?: {tap: string}): void =>
    void askGateway<TrayEntry[]>(TRAY_PATH, body).then(setTray);
  useInterval(() => refresh(), 1000, {autoInvoke: true});

  return (
    <Card title="Pushes">
      {tray.length === 0 ? (
        <Text size="sm" c="dimmed">
          Pushes to this phone show here. Click one to open it in the app.
        </Text>
      ) : (
        <ScrollArea.Autosize mah={260}>
          {tray.map(({id, title, body}) => (
            <NavLink
              key={id}
              component="button"
              label={title}
              description={body}
              onClick={() => refresh({tap: id})}
            />
          ))}
        </ScrollArea.Autosize>
      )}
    </Card>
  );
};

export default PushControls;
