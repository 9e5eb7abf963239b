import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, Icon, Stack, Text, type IconName} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useColors} from '../../../hooks/useColors';

const BADGE = 56;
const PADDING = 16;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

const BadgeCard = ({icon, title, message, children}: Props): ReactNode => (
  <View style={styles.centred}>
    <Card style={styles.card}>
      <View style={[styles.badge, {backgroundColor: useColors().brand}]}>
        <Icon name={icon} size={26} color="onFill" />
      </View>
      <Stack gap={4}>
        <Text variant="title" role="heading" center>
          {title}
        </Text>
        <Text variant="secondary" center>
          {message}
        </Text>
      </Stack>
      <Divider />
      {children}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center', paddingTop: BADGE / 2},
  card: {gap: 14, padding: PADDING, borderRadius: radius.sheet},
  badge: {
    width: BADGE,
    height: BADGE,
    marginTop: -PADDING - BADGE / 2,
    borderRadius: BADGE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default BadgeCard;
