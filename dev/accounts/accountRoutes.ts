import {randomUUID} from 'node:crypto';
import {Router} from 'express';
import type {PhoneMultiFactorInfo, UserRecord} from 'firebase-admin/auth';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {members, orgs} from '../../domain/access/records';
import {signInWithLink} from '../../src/services/account/mail';
import {Session} from '../../src/services/account/session';
import {answerChallenge} from '../../src/services/account/signIn';
import {createMemoryStore} from '../../src/services/data/memoryStore';
import {FirebaseClient} from '../../src/services/firebase/client';
import {localBackend} from '../localBackend';
import {localServer} from '../stack/localServer';
import {originOf, ports} from '../stack/ports';
import {ACCOUNTS_PATH, type AccountView, type ListedAccount} from './accountsView';
import {sentMail} from './mailbox';
import {totpFor} from './totp';
import {enrolments} from './totpFront';

function currentCode(user: UserRecord): string | undefined {
  const factor = user.multiFactor?.enrolledFactors[0] as PhoneMultiFactorInfo | undefined;
  return factor && totpFor(factor.phoneNumber).generate();
}

async function listAccounts(): Promise<ListedAccount[]> {
  const {db} = localServer();
  const companies = (await db.collection(orgs.name).get()).docs;
  const names = new Map(companies.map(org => [org.id, org.get('name')]));
  return (await db.collection(members.name).get()).docs.map(member => ({
    uid: member.get('userId'),
    name: member.get('displayName') + (member.get('active') ? '' : ' (deactivated)'),
    role: member.get('role'),
    company: names.get(member.get('orgId')),
  }));
}

/** Signs in by link, which needs no password, and returns the session as Auth would store it. */
async function sessionOf(user: UserRecord): Promise<object> {
  const backend = localBackend(originOf('panel'), originOf('panel'));
  const client = new FirebaseClient({
    ...backend,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const session = new Session(client.auth, createMemoryStore(), console.error);
  const email = user.email ?? '';
  const settings = {url: backend.panelUrl, handleCodeInApp: true};
  try {
    const link = await localServer().auth.generateSignInWithEmailLink(email, settings);
    await signInWithLink(session, email, link);
    const code = currentCode(user);
    if (code) await answerChallenge(session, code);
    return session.user.toJSON();
  } finally {
    await deleteApp(client.app);
  }
}

export const accountRoutes = (): Router =>
  Router()
    .get(ACCOUNTS_PATH, async (_request, response) => void response.json(await listAccounts()))
    .get(`${ACCOUNTS_PATH}/:uid`, async ({params}, response) => {
      const user = await localServer().auth.getUser(params.uid);
      const enrolling = [...enrolments.values()].at(-1);
      response.json({
        email: user.email ?? '',
        hasPassword: user.passwordHash !== undefined,
        code: currentCode(user),
        enrolmentCode: enrolling?.generate(),
        mail: await sentMail(),
      } satisfies AccountView);
    })
    .get(`${ACCOUNTS_PATH}/:uid/enter`, async ({params, socket}, response) => {
      const stored = JSON.stringify(await sessionOf(await localServer().auth.getUser(params.uid)));
      response.type('html').send(`<script>
localStorage.setItem('firebase:authUser:local:[DEFAULT]', decodeURIComponent("${encodeURIComponent(stored)}"));
location.replace('${socket.localPort === ports.phone ? '/app' : '/'}');
</script>`);
    });
