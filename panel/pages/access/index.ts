import type {PanelPage} from '../../shell/panelPage';

export const accessPages: PanelPage[] = [];
