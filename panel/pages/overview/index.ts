import type {PanelPage} from '../../shell/panelPage';

export const overviewPages: PanelPage[] = [];
