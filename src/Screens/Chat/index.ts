import type {Area} from '../../Navigations/area';

export interface ChatRoutes {
  ChatList: undefined;
  Thread: {channelId: string};
}

export const chatArea: Area = {};
