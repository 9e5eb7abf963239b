import type {StaticScreenProps} from '@react-navigation/native';
import {createContext, type ComponentType} from 'react';
import type {IconName} from '../Components';
import type {Tone} from '../constant/colors';
import type {Company} from '../context/CompanyContext';
import type {WordingKey} from '../i18n/resources';
import type {Routes} from './routes';

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = StaticScreenProps<Routes[Name]>;

/** A screen that opens without parameters. */
export type PlainRoute = {
  [Name in RouteName]: undefined extends Routes[Name] ? Name : never;
}[RouteName];

/** A row on Work, and if `shortcut`, a tile on Today. */
export interface Destination {
  screen: PlainRoute;
  label: WordingKey<'titles'>;
  icon: IconName;
  tone: Tone;
  group: 'mine' | 'team' | 'support';
  shortcut?: boolean;
  shown?(company: Company): boolean;
}

/** Where an area can put a part of its own on a screen that isn't its own. */
export type SlotName =
  | 'headerAction'
  | 'todayBanner'
  | 'todayVan'
  | 'todayStatus'
  | 'todayWaiting'
  | 'todayFooter'
  | 'workStat'
  | 'chatTabBadge'
  /** Mounted for as long as a company is open, to fetch ahead or raise a notice. */
  | 'companion';

/** What one part of the product adds to the phone app. */
export interface Area {
  screens?: {[Name in RouteName]?: ComponentType<ScreenProps<Name>>};
  destinations?: Destination[];
  slots?: Partial<Record<SlotName, ComponentType>>;
}

export const AreasContext = createContext<readonly Area[]>([]);
