import type {PanelPage} from '../../shell/panelPage';

export const weatherPages: PanelPage[] = [];
