import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useColors} from '../hooks/useColors';

const Divider = (): ReactNode => <View style={{height: 1, backgroundColor: useColors().divider}} />;

export default Divider;
