import type {PanelPage} from '../../shell/panelPage';

export const scoresPages: PanelPage[] = [];
