import type {ReactNode} from 'react';
import Card from './Card';
import Ring from './Ring';
import Stack from './Stack';
import Text from './Text';

interface Props {
  done: number;
  total: number;
  /** The fraction, in words. */
  title: string;
  detail: string;
  children?: ReactNode;
}

const RingSummary = ({done, total, title, detail, children}: Props): ReactNode => (
  <Card>
    <Stack row gap={14}>
      <Ring done={done} total={total} />
      <Stack grow gap={2}>
        <Text variant="section">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </Stack>
    </Stack>
    {children}
  </Card>
);

export default RingSummary;
