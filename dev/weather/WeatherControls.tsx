import {Button, NativeSelect, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import Card from '../../panel/components/Card';
import {askGateway} from '../page/askGateway';
import {FIRST_SKY, MORNING_FETCH_PATH, SKIES} from './skies';

const OPTIONS = Object.entries(SKIES).map(([value, {label}]) => ({value, label}));

const WeatherControls = (): ReactNode => {
  const [sky, setSky] = useState<string>(FIRST_SKY);
  const [status, setStatus] = useState('');

  function run(): void {
    setStatus('Fetching…');
    askGateway(MORNING_FETCH_PATH, {sky}).then(
      () => setStatus('Done. The result is on Today.'),
      error => setStatus(String(error)),
    );
  }

  return (
    <Card title="Weather">
      <NativeSelect
        label="The weather service reports"
        data={OPTIONS}
        value={sky}
        onChange={({target}) => setSky(target.value)}
      />
      <Button variant="default" onClick={run}>
        Run the 5:00 AM fetch
      </Button>
      {status && (
        <Text size="sm" c="dimmed" role="status">
          {status}
        </Text>
      )}
    </Card>
  );
};

export default WeatherControls;
