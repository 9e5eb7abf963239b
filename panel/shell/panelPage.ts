import type {ComponentType} from 'react';
import type {IconType} from 'react-icons';
import type {Company} from '../../src/context/CompanyContext';
import type {WordingKey} from '../../src/i18n/resources';

export const PAGE_GROUPS = ['day', 'team', 'fleet', 'company'] as const;

export interface PanelPage {
  path: string;
  Component: ComponentType;
  allowed(company: Company): boolean;
  /** Its place in the side bar. A page without one is reached from another page. */
  link?: {label: WordingKey<'titles'>; Icon: IconType; group: (typeof PAGE_GROUPS)[number]};
}
