import type {PanelPage} from '../../shell/panelPage';

export const dispatchPages: PanelPage[] = [];
