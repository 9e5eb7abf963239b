import {allows, defaultLevels, encodeGrants} from '../../../domain/access/permissions';
import {pages} from '../../../panel/pages';
import type {Company} from '../../../src/context/CompanyContext';
import type {Stop, Visit} from '../stop';

type Ways = Record<string, Stop['go']>;

const tabs =
  (...keys: string[]) =>
  async ({page, t}: Visit) => {
    for (const key of keys) await page.openTab(t(key));
  };

const work =
  (row: string, ...buttons: string[]) =>
  async ({page, t, fromWork}: Visit) => {
    await fromWork(row);
    for (const key of buttons) await page.button(t(key)).click();
  };

const EVERYONE: Ways = {first: undefined, chat: tabs('tabs.ChatList'), work: tabs('tabs.Work')};

const DRIVER: Ways = {
  shifts: tabs('tabs.Schedule'),
  availability: tabs('tabs.Schedule', 'schedule:views.availability'),
  'time-off': tabs('tabs.Schedule', 'schedule:views.timeOff'),
  clock: tabs('tabs.TimeClock'),
  inbox: ({page, t}) => page.button(t('notifications:titles.inbox')).click(),
  hours: work('timeclock:titles.myHours'),
  progress: work('scores:titles.progress'),
  documents: work('documents:titles.list'),
  announcements: work('announcements:titles.list'),
  incidents: work('incidents:titles.list'),
  inspections: work('inspection:titles.inspections'),
  inspection: work('inspection:titles.inspections', 'inspection:phases.post'),
  'van-picker': work(
    'inspection:titles.inspections',
    'inspection:phases.pre',
    'inspection:van.choose',
  ),
  fuel: work('fuel:titles.stations'),
  help: work('help:titles.help'),
  thread: work('help:titles.help', 'help:message'),
  settings: work('settings:titles.settings'),
};

const DISPATCHER: Ways = {
  roster: work('dispatch:titles.roster'),
  approvals: work('schedule:titles.approvals'),
  fleet: work('fleet:titles.fleet'),
  'safety-alert': work('weather:titles.weather'),
};

const OWNER: Ways = {
  standing: work('scores:titles.standing'),
  coaching: work('scores:titles.coaching'),
  'coaching-composer': work('scores:titles.coaching', 'scores:coaching.write'),
  announcements: work('announcements:titles.list'),
  documents: work('documents:titles.list'),
  fuel: work('fuel:titles.stations'),
};

/** Those phone screens, and each panel page that the role may open without choosing a record. */
function stopsOf(as: Exclude<Stop['as'], 'nobody'>, ways: Ways): Stop[] {
  const grants = encodeGrants(as, defaultLevels(as));
  const company = {can: (action, resource) => allows(grants, [action, resource])} as Company;
  return [
    ...Object.entries({...EVERYONE, ...ways}).map(([name, go]) => ({name, as, go})),
    ...pages
      .filter(page => !page.path.includes(':') && page.allowed(company))
      .map(({path}) => ({name: path.split('/').at(-1) || 'overview', as, path})),
  ];
}

/** The first screens of a company that has nothing in it yet. */
export const emptyStopsByRole = {
  driver: stopsOf('driver', DRIVER),
  dispatcher: stopsOf('dispatcher', DISPATCHER),
  owner: stopsOf('owner', OWNER),
};
