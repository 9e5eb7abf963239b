import {scorecardTable, thresholdsTable} from '../../../dev/sample/scorecards';
import {dropTables} from '../../e2e/support/dropTables';
import type {Stop, Visit} from '../stop';

const within = (title: string) => (then: Stop['go']) => (visit: Visit) =>
  visit.fromWork(title).then(() => then(visit));
const inStanding = within('scores:titles.standing');
const inCoaching = within('scores:titles.coaching');

const inProgress =
  (heading: string) =>
  async ({page, t, fromWork}: Visit) => {
    await fromWork('scores:titles.progress');
    await page.getByRole('heading', {name: t('scores:metrics')}).waitFor();
    await page.getByRole('heading', {name: t(heading)}).evaluate(node => node.scrollIntoView());
  };

const coachFirst = ({page, t}: Visit) =>
  page
    .getByRole('button', {name: new RegExp(`^${t('scores:coaching.coach')} `)})
    .first()
    .click();
const openSent = ({page, t}: Visit) =>
  page.getByRole('tab', {name: t('scores:coaching.sent')}).click();

export const scores: Stop[] = [
  {name: 'progress', as: 'driver', go: inProgress('scores:titles.progress')},
  {name: 'progress-trend', as: 'driver', go: inProgress('scores:progress.trend')},
  {name: 'progress-badges', as: 'driver', go: inProgress('scores:badges.title')},
  {
    name: 'metric',
    as: 'driver',
    async go({page, fromWork}) {
      await fromWork('scores:titles.progress');
      await page.button(/^POD:/).click();
    },
  },
  {name: 'progress-empty', as: 'owner', go: ({fromWork}) => fromWork('scores:titles.progress')},
  {name: 'team-standing', as: 'owner', go: ({fromWork}) => fromWork('scores:titles.standing')},
  {
    name: 'team-sort',
    as: 'owner',
    go: inStanding(({page, t}) =>
      page.button(t('scores:team.sortedBy', {metric: t('scores:standing')})).click(),
    ),
  },
  {
    name: 'driver-scorecard',
    as: 'owner',
    go: inStanding(({page}) =>
      page
        .button(/^1.*Platinum/)
        .first()
        .click(),
    ),
  },
  {
    name: 'award-badge',
    as: 'owner',
    go: inStanding(({page, t}) => page.button(t('scores:award.title')).click()),
  },
  {name: 'coaching', as: 'owner', go: ({fromWork}) => fromWork('scores:titles.coaching')},
  {name: 'coaching-composer', as: 'owner', go: inCoaching(coachFirst)},
  {name: 'coaching-sent', as: 'owner', go: inCoaching(openSent)},
  {name: 'team-standing', as: 'owner', path: '/standing'},
  {
    name: 'driver-scorecard',
    as: 'owner',
    path: '/standing',
    async go({page, sample}) {
      await page.getByRole('searchbox').fill(sample.driver.name);
      await page.button(sample.driver.name).click();
    },
  },
  {name: 'targets', as: 'owner', path: '/standing/targets'},
  {
    name: 'target-form',
    as: 'owner',
    path: '/standing/targets',
    go: ({page, t}) => page.button(t('scores:targets.setFor', {metric: 'POD'})).click(),
  },
  {name: 'coaching', as: 'owner', path: '/coaching'},
  {name: 'coaching-composer', as: 'owner', path: '/coaching', go: coachFirst},
  {name: 'coaching-sent', as: 'owner', path: '/coaching', go: openSent},
  {
    name: 'import-scorecard',
    as: 'owner',
    path: '/import',
    async go({page, t, sample}) {
      const people = [
        ...sample.drivers.slice(1),
        {transporterId: 'A7NEWID', name: 'Marisol Inés Vega'},
      ];
      await dropTables(page, {'scorecard.csv': scorecardTable('2027-W01', people)});
      await page.text(t('scores:review.unmatchedDetail')).waitFor();
    },
  },
  {
    name: 'import-thresholds',
    as: 'owner',
    path: '/import',
    go: ({page}) => dropTables(page, {'thresholds.csv': thresholdsTable('2026-W38')}),
  },
  {
    name: 'import-mapping',
    as: 'owner',
    path: '/import',
    async go({page, t}) {
      await dropTables(page, {
        'couriers.csv': [
          ['Courier', 'Period', 'Level'],
          ['C-1', 'P9', 'Elite'],
        ],
      });
      await page.button(t('scores:mapping.start')).click();
    },
  },
];
