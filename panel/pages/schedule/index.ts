import type {PanelPage} from '../../shell/panelPage';

export const schedulePages: PanelPage[] = [];
