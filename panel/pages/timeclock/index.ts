import type {PanelPage} from '../../shell/panelPage';

export const timeclockPages: PanelPage[] = [];
