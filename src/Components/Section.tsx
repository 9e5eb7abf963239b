import type {ReactNode} from 'react';
import Stack from './Stack';
import Text from './Text';

interface Props {
  title: string;
  /** A link or a count, opposite the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

const Section = ({title, aside, children}: Props): ReactNode => (
  <Stack gap={10}>
    <Stack row>
      <Text variant="section" role="heading" aria-level={2} grow>
        {title}
      </Text>
      {aside}
    </Stack>
    {children}
  </Stack>
);

export default Section;
