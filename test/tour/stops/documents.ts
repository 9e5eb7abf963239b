import {WITH_NOTICE} from '../documentNotice';
import type {Stop, Visit} from '../stop';

async function open({page, fromWork}: Visit, title: RegExp) {
  await fromWork('documents:titles.list');
  await page.button(title).click();
}

const openInPanel = ({page}: Visit) =>
  page.getByRole('link', {name: 'Vehicle use agreement'}).click();

export const documents: Stop[] = [
  {
    name: 'notice',
    as: 'driver',
    async go({page, t}) {
      await page.goto(WITH_NOTICE);
      await page.button(t('documents:notice.later')).waitFor();
    },
  },
  {name: 'list', as: 'driver', go: ({fromWork}) => fromWork('documents:titles.list')},
  {name: 'text', as: 'driver', go: visit => open(visit, /^Vehicle use/)},
  {
    name: 'pdf',
    as: 'driver',
    async go(visit) {
      await open(visit, /^Winter driving/);
      await visit.page.getByTitle('PDF').getByRole('img').first().waitFor();
    },
  },
  {
    name: 'sign',
    as: 'driver',
    async go(visit) {
      await open(visit, /^Vehicle use/);
      await visit.page.button(visit.t('documents:receipt.acknowledgeAndSign')).click();
    },
  },
  ...['record', 'earlier-version'].map((name): Stop => ({
    name,
    as: 'driver',
    async go(visit) {
      const {page, t} = visit;
      await open(visit, /^Vehicle use/);
      await page.button(t('documents:record.viewEarlier', {version: 1})).click();
      if (name !== 'record') await page.button(t('documents:record.readVersion')).click();
    },
  })),
  {
    name: 'list',
    as: 'owner',
    path: '/documents',
    go: ({page}) =>
      page
        .getByRole('cell', {name: /^\d+\/\d+$/})
        .nth(2)
        .waitFor(),
  },
  {
    name: 'publish',
    as: 'owner',
    path: '/documents',
    go: ({page, t}) => page.button(t('documents:panel.new')).click(),
  },
  {name: 'document', as: 'owner', path: '/documents', go: openInPanel},
  {
    name: 'record',
    as: 'owner',
    path: '/documents',
    async go(visit) {
      const {page, t} = visit;
      await openInPanel(visit);
      await page.getByRole('searchbox').fill(visit.sample.drivers[1].name);
      await page
        .getByRole('link', {name: t('documents:panel.record'), exact: true})
        .first()
        .click();
      await page.locator('#content img').waitFor();
    },
  },
];
