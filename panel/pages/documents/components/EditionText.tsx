import {Text} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Edition} from '../../../../domain/documents/records';

const EditionText = ({edition}: {edition: Edition}): ReactNode => (
  <Text size="sm" style={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}>
    {edition.body}
  </Text>
);

export default EditionText;
