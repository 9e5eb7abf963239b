import type {ReactNode} from 'react';
import Stack from './Stack';

/** Buttons with `grow`, side by side, or one above the other when their labels need the room. */
const ButtonRow = ({children}: {children: ReactNode}): ReactNode => (
  <Stack row wrap align="stretch">
    {children}
  </Stack>
);

export default ButtonRow;
