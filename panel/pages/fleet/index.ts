import type {PanelPage} from '../../shell/panelPage';

export const fleetPages: PanelPage[] = [];
