import type {ReactNode} from 'react';
import type {ChannelType} from '../../../../domain/chat/channels';
import {Avatar, IconTile} from '../../../Components';

const MARKS = {
  dispatch: {icon: 'headset-outline', tone: 'accent'},
  broadcast: {icon: 'radio-outline', tone: 'caution'},
  group: {icon: 'people-outline', tone: 'success'},
} as const;

const ChannelMark = ({type, title}: {type: ChannelType; title: string}): ReactNode =>
  type === 'direct' ? <Avatar name={title} size={42} /> : <IconTile {...MARKS[type]} size={42} />;

export default ChannelMark;
