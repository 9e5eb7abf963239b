import {Group} from '@mantine/core';
import type {ReactNode} from 'react';

/** The controls above a list, which wrap in a narrow window. */
const Toolbar = ({children}: {children: ReactNode}): ReactNode => (
  <Group gap="sm" className="no-print">
    {children}
  </Group>
);

export default Toolbar;
