import {Radio, Stack} from '@mantine/core';
import type {ReactNode} from 'react';
import Card from '../../panel/components/Card';
import {usePhoneSettings} from '../page/usePhoneSettings';
import {PROPS} from './props';

const NOTHING = 'nothing';

const ScannerControls = (): ReactNode => {
  const [{codeInView}, change] = usePhoneSettings();
  return (
    <Card title="Time clock scanner">
      <Radio.Group
        label="Hold in front of the camera"
        description="Then tap Clock in on the Time clock tab."
        value={codeInView ?? NOTHING}
        onChange={value => change({codeInView: value === NOTHING ? null : value})}>
        <Stack gap="xs" mt="xs">
          <Radio value={NOTHING} label="Nothing" />
          {Object.entries(PROPS).map(([value, label]) => (
            <Radio key={value} value={value} label={label} />
          ))}
        </Stack>
      </Radio.Group>
    </Card>
  );
};

export default ScannerControls;
