import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps, ReactNode} from 'react';
import type {ColorRole} from '../constant/colors';
import {useColors} from '../hooks/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

const Icon = ({name, size = 20, color = 'text'}: Props): ReactNode => (
  <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
);

export default Icon;
