import type {PanelPage} from '../../shell/panelPage';

export const fuelPages: PanelPage[] = [];
