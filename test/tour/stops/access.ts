import {randomUUID} from 'node:crypto';
import {LocalCompany} from '../../../dev/sample/localCompany';
import {
  enrolAuthenticator,
  enterEmail,
  saveRecoveryCodes,
  signIn,
  signOut,
  turnOnBiometrics,
} from '../../e2e/support/signIn';
import type {Stop, Visit} from '../stop';

const heading = ({page, t}: Visit, key: string) =>
  page.getByRole('heading', {name: t(key)}).waitFor();

/** Enrolling changes an account, so it happens in a company made for the purpose. */
async function asNewOwner({page, t}: Visit) {
  const company = await LocalCompany.create({name: 'First Light', timezone: 'America/Denver'});
  const email = `nia@${randomUUID().slice(0, 8)}.example`;
  const owner = await company.hire({
    displayName: 'Nia Brooks',
    email,
    role: 'owner',
    enrolled: false,
  });
  await signIn(page, owner, t);
  await page.button(t('access:enrol.copyKey')).waitFor();
}

/** The last driver also works for the second company. */
const withTwoCompanies = ({page, t, sample}: Visit) => signIn(page, sample.drivers.at(-1), t);

async function toBiometricOffer(visit: Visit) {
  await visit.page.configure({sensor: 'accepts'});
  await visit.page.reload();
  await withTwoCompanies(visit);
  await heading(visit, 'access:biometrics.fingerprint');
}

const ON_BOTH: Record<string, Stop['go']> = {
  'sign-in': visit => heading(visit, 'access:steps.email.title'),
  password: ({page, t, sample}) => enterEmail(page, sample.driver.email, t),
  async challenge(visit) {
    await signIn(visit.page, {email: visit.sample.owner.email}, visit.t);
    await heading(visit, 'access:twoFactor.title');
  },
  async recovery({page, t, sample}) {
    await signIn(page, {email: sample.owner.email}, t);
    await page.button(t('access:twoFactor.useRecovery')).click();
  },
  enrol: asNewOwner,
  async 'recovery-codes'(visit) {
    await asNewOwner(visit);
    await enrolAuthenticator(visit.page, visit.t);
    await visit.page.button(visit.t('access:codes.saved')).waitFor();
  },
  async companies(visit) {
    await withTwoCompanies(visit);
    await heading(visit, 'access:picker.title');
  },
};

export const access: Stop[] = [
  {
    name: 'launch',
    as: 'nobody',
    async go({page, t, sample}) {
      await page.route(/Listen\/channel/, () => undefined);
      await signIn(page, sample.driver, t);
      await page.getByRole('heading', {name: 'Vanward', exact: true}).waitFor();
    },
  },
  ...Object.entries(ON_BOTH).flatMap(([name, go]): Stop[] => [
    {name, go, as: 'nobody'},
    {name, go, as: 'nobody', path: '/'},
  ]),
  {name: 'biometric-offer', as: 'nobody', go: toBiometricOffer},
  {
    name: 'unlock',
    as: 'nobody',
    async go(visit) {
      await toBiometricOffer(visit);
      await turnOnBiometrics(visit.page, visit.t);
      await signOut(visit.page, visit.t);
    },
  },
  {name: 'settings', as: 'owner', go: ({fromWork}) => fromWork('settings:titles.settings')},
  {
    name: 'sign-out',
    as: 'owner',
    async go({page, t, fromWork}) {
      await fromWork('settings:titles.settings');
      await page.button(t('access:signOut.label')).click();
    },
  },
  {
    name: 'checklist',
    as: 'nobody',
    path: '/',
    async go(visit) {
      await asNewOwner(visit);
      await enrolAuthenticator(visit.page, visit.t);
      await saveRecoveryCodes(visit.page, visit.t);
      await heading(visit, 'company:setUp.title');
    },
  },
  {
    name: 'overview',
    as: 'owner',
    path: '/',
    go: visit => heading(visit, 'company:glance.attention'),
  },
  {name: 'overview-of-driver', as: 'driver', path: '/'},
  {name: 'people', as: 'owner', path: '/people'},
  {
    name: 'person',
    as: 'owner',
    path: '/people',
    async go({page, t, sample}) {
      const {name} = sample.drivers[1];
      await page.getByRole('searchbox').fill(name);
      await page.button(t('company:people.edit', {name})).click();
    },
  },
  {name: 'company', as: 'owner', path: '/company'},
  {name: 'permissions', as: 'owner', path: '/permissions'},
  {name: 'audit', as: 'owner', path: '/audit'},
  {
    name: 'account-menu',
    as: 'owner',
    path: '/company',
    go: ({page, t, sample}) =>
      page.button(t('settings:accountMenu', {name: sample.owner.name})).click(),
  },
];
