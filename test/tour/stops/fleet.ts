import {addDays, instantOf} from '../../../domain/core/time';
import type {Stop, Visit} from '../stop';

const startInspection = ({page, t}: Visit) => page.button(t('inspection:start.pre')).click();

const openVan = (index: number) => async (visit: Visit) => {
  const {page, t, sample, fromWork} = visit;
  const {label} = sample.vans[index];
  await fromWork('fleet:titles.fleet');
  await page.getByRole('searchbox', {name: t('fleet:list.search')}).fill(label);
  await page.button(new RegExp(`^${label}`)).click();
};

const openScrape = async (visit: Visit) => {
  await openVan(0)(visit);
  await visit.page.button(/Long scrape/).click();
  await visit.page.getByRole('img', {name: visit.t('fleet:trace.found')}).waitFor();
};

const then =
  (...steps: ((visit: Visit) => Promise<unknown>)[]) =>
  async (visit: Visit) => {
    for (const step of steps) await step(visit);
  };

const press =
  (key: string, params?: object) =>
  ({page, t}: Visit) =>
    page.button(t(key, params)).first().click();

const scrollTo =
  (key: string) =>
  ({page, t}: Visit) =>
    page
      .getByRole('heading', {name: t(key), exact: true})
      .evaluate(heading => heading.scrollIntoView());

const showHistory =
  (kind: string) =>
  async ({page, t}: Visit) =>
    page.getByRole('radio', {name: t(`fleet:history.${kind}.label`), exact: true}).click();

const morningIn =
  (days: number) =>
  async ({page, sample: {company}}: Visit) => {
    await page.clock.setSystemTime(
      instantOf(addDays(company.today, days), '08:00', company.timezone),
    );
    await page.reload();
  };

export const fleet: Stop[] = [
  {name: 'inspection', as: 'driver', go: startInspection},
  {name: 'van-picker', as: 'driver', go: then(startInspection, press('inspection:van.change'))},
  {name: 'diagram', as: 'driver', go: then(startInspection, scrollTo('inspection:damage.title'))},
  {name: 'photo-slots', as: 'driver', go: then(startInspection, scrollTo('inspection:photos.pre'))},
  {
    name: 'walkaround',
    as: 'driver',
    go: then(startInspection, press('inspection:photos.startWalk')),
  },
  {
    name: 'my-inspections',
    as: 'driver',
    go: ({fromWork}) => fromWork('inspection:titles.inspections'),
  },
  // From here on, the driver's phone carries one inspection through. It never leaves the phone.
  {
    name: 'failed-brakes',
    as: 'driver',
    go: then(startInspection, ({page, t}) =>
      page
        .getByRole('radio', {name: t('inspection:checklist.fail')})
        .first()
        .click(),
    ),
  },
  {
    name: 'damage-mark',
    as: 'driver',
    go: then(press('inspection:start.resume'), press('inspection:damage.add')),
  },
  {
    name: 'outdated-draft',
    as: 'driver',
    go: then(({page}) => page.setLink('airplane'), morningIn(1), startInspection),
  },
  {
    name: 'submitted',
    as: 'driver',
    go: then(
      morningIn(0),
      press('inspection:start.resume'),
      press('inspection:submit.label'),
      ({page, t}) => page.button(t('done')).waitFor(),
    ),
  },
  {
    name: 'unsafe-van',
    as: 'driver',
    go: ({page, t}) => page.button(t('inspection:start.again')).scrollIntoViewIfNeeded(),
  },
  {name: 'unsent', as: 'driver', go: press('home:unsent.view')},
  {name: 'fleet', as: 'dispatcher', go: ({fromWork}) => fromWork('fleet:titles.fleet')},
  {name: 'vehicle', as: 'dispatcher', go: openVan(0)},
  {
    name: 'grounded-vehicle',
    as: 'dispatcher',
    go: then(openVan(11), ({page}) => page.button(/LP-1/).waitFor()),
  },
  {name: 'status', as: 'dispatcher', go: then(openVan(11), press('fleet:status.change'))},
  {name: 'status-history', as: 'dispatcher', go: then(openVan(28), showHistory('status'))},
  {
    name: 'defect-history',
    as: 'dispatcher',
    go: then(openVan(0), showHistory('damage'), showHistory('defects'), ({page}) =>
      page.text('Replaced the horn relay').scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'inspection-report',
    as: 'dispatcher',
    go: then(openVan(0), ({page, t}) =>
      page.button(new RegExp(t('inspection:phases.post'))).click(),
    ),
  },
  {name: 'damage', as: 'dispatcher', go: openScrape},
  {name: 'photo', as: 'dispatcher', go: then(openScrape, press('fleet:trace.found'))},
  {name: 'repair', as: 'dispatcher', go: then(openScrape, press('fleet:repair.damage.action'))},
  {name: 'vans', as: 'owner', path: '/vans'},
  {name: 'van-details', as: 'owner', path: '/vans', go: press('fleet:vans.edit', {van: 'LP-101'})},
  {name: 'van-status', as: 'owner', path: '/vans', go: press('fleet:status.of', {van: 'LP-112'})},
  {name: 'checklist', as: 'owner', path: '/checklist', go: press('fleet:checklist.add')},
  {name: 'damage', as: 'owner', path: '/damage'},
  {
    name: 'claim',
    as: 'owner',
    path: '/damage',
    async go({page, t}) {
      await page.getByRole('link', {name: /Long scrape/}).click();
      await page.getByRole('img', {name: t('fleet:trace.found')}).waitFor();
    },
  },
];
