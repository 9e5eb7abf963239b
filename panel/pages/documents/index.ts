import type {PanelPage} from '../../shell/panelPage';

export const documentsPages: PanelPage[] = [];
