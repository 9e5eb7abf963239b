import type {Company} from '../context/CompanyContext';

export const TAB_ICONS = {
  Today: 'home',
  DispatchBoard: 'grid',
  Schedule: 'calendar',
  TimeClock: 'scan',
  ChatList: 'chatbubbles',
  Work: 'briefcase',
} as const;

export type TabName = keyof typeof TAB_ICONS;

export const opensOnBoard = ({can}: Company): boolean => can('readAll', 'dispatch');

export const tabsFor = (company: Company): TabName[] => [
  opensOnBoard(company) ? 'DispatchBoard' : 'Today',
  'Schedule',
  'TimeClock',
  'ChatList',
  'Work',
];

export const isTab = (company: Company, screen: string): boolean =>
  tabsFor(company).some(tab => tab === screen);
