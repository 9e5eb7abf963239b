import type {PanelPage} from '../../shell/panelPage';

export const importsPages: PanelPage[] = [];
