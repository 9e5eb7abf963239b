import {Checkbox, Code, Group, NativeSelect, Switch, Text} from '@mantine/core';
import {useLocalStorage} from '@mantine/hooks';
import type {ReactNode} from 'react';
import Card from '../../panel/components/Card';
import {OPENED_LINK_KEY} from '../browser/links';
import type {PhoneSettings} from '../browser/settings';
import {SAMPLE_STATION} from '../project';
import {usePhoneSettings} from './usePhoneSettings';

const CAMERAS = [
  {value: 'sample', label: 'A sample picture'},
  {value: 'webcam', label: 'The webcam'},
  {value: 'file', label: 'A file that I choose'},
];
const SENSORS = [
  {value: 'accepts', label: 'Recognises me'},
  {value: 'rejects', label: "Doesn't recognise me"},
  {value: 'changed', label: 'Fingerprints have changed'},
  {value: 'absent', label: 'This phone has none'},
];

const PhoneControls = (): ReactNode => {
  const [settings, change] = usePhoneSettings();
  const [opened] = useLocalStorage({key: OPENED_LINK_KEY});
  return (
    <Card title="Phone">
      <Checkbox.Group
        label="Deny a permission"
        value={settings.denied}
        onChange={denied => change({denied: denied as PhoneSettings['denied']})}>
        <Group mt={6}>
          <Checkbox value="camera" label="Camera" />
          <Checkbox value="location" label="Location" />
          <Checkbox value="notifications" label="Notifications" />
        </Group>
      </Checkbox.Group>
      <NativeSelect
        label="The camera sees"
        data={CAMERAS}
        value={settings.camera}
        onChange={({target}) => change({camera: target.value as PhoneSettings['camera']})}
      />
      <NativeSelect
        label="Fingerprint sensor"
        data={SENSORS}
        value={settings.sensor}
        onChange={({target}) => change({sensor: target.value as PhoneSettings['sensor']})}
      />
      <Switch
        label="No location fix"
        checked={settings.position === null}
        onChange={({target}) => change({position: target.checked ? null : SAMPLE_STATION})}
      />
      {opened && (
        <Text size="sm" style={{overflowWrap: 'anywhere'}}>
          Last handed to another app: <Code>{opened}</Code>
        </Text>
      )}
    </Card>
  );
};

export default PhoneControls;
