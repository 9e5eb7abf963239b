import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Divider from './Divider';
import Stack from './Stack';
import Text from './Text';

/** Rows in one outlined box, with hairlines between them. */
const Group = ({title, children}: {title?: string; children: ReactNode}): ReactNode => {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Stack>
      {title !== undefined && (
        <Text variant="overline" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <Card style={styles.box}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
};

const styles = StyleSheet.create({box: {padding: 0, gap: 0, overflow: 'hidden'}});

export default Group;
