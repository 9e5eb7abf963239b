import {Badge} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Tone} from '../../src/constant/colors';

const Status = ({label, tone = 'neutral'}: {label: string; tone?: Tone}): ReactNode => (
  <Badge
    component="span"
    variant="light"
    color={tone}
    tt="none"
    fz={12}
    h={22}
    miw="fit-content"
    styles={{label: {overflow: 'visible'}}}>
    {label}
  </Badge>
);

export default Status;
