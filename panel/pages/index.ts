import type {PanelPage} from '../shell/panelPage';
import {accessPages} from './access';
import {dispatchPages} from './dispatch';
import {documentsPages} from './documents';
import {fleetPages} from './fleet';
import {fuelPages} from './fuel';
import {importsPages} from './imports';
import {overviewPages} from './overview';
import {schedulePages} from './schedule';
import {scoresPages} from './scores';
import {timeclockPages} from './timeclock';
import {weatherPages} from './weather';

/** In the side bar's order. */
export const pages: PanelPage[] = [
  ...overviewPages,
  ...importsPages,
  ...dispatchPages,
  ...schedulePages,
  ...weatherPages,
  ...accessPages,
  ...timeclockPages,
  ...scoresPages,
  ...documentsPages,
  ...fleetPages,
  ...fuelPages,
];
