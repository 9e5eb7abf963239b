import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {IoCloudUploadOutline} from 'react-icons/io5';
import {Link} from 'react-router';

const ImportButton = ({label, main}: {label: string; main?: boolean}): ReactNode => (
  <Button
    component={Link}
    to="/import"
    variant={main ? 'filled' : 'default'}
    leftSection={<IoCloudUploadOutline aria-hidden />}>
    {label}
  </Button>
);

export default ImportButton;
