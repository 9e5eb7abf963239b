import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../Card';
import CardHeading from '../CardHeading';

type Props = ComponentProps<typeof CardHeading> & {children: ReactNode};

/** The fields of something to send, under a word on who gets it. */
const FormCard = ({children, ...heading}: Props): ReactNode => (
  <Card style={styles.card}>
    <CardHeading {...heading} />
    {children}
  </Card>
);

const styles = StyleSheet.create({card: {gap: 16}});

export default FormCard;
