import {accounts} from '../../../domain/access/records';
import {parseStored} from '../../../domain/core/collection';
import {registerPush, unregisterPush} from '../../../domain/notifications/callables';
import {bestLanguage} from '../../../src/i18n/resources';
import {handleForAccount, handleForAnyone} from '../core/handlers';
import {relistToken} from './pushDirectory';

export const registerPushHandler = handleForAccount(
  registerPush,
  async ({server, caller: {uid, token: claims}, input: {token, language}}) => {
    const stored = await server.db.collection(accounts.name).doc(uid).get();
    const account = parseStored(accounts, uid, stored.data());
    const factorId = claims.firebase?.second_factor_identifier ?? null;
    await relistToken(server, token, {
      orgIds: account?.memberships.map(membership => membership.orgId) ?? [],
      phone: {
        uid,
        token,
        language: bestLanguage([language]),
        factorId: factorId === account?.factorId ? factorId : null,
        signedInAt: claims.auth_time * 1000,
        registeredAt: server.now(),
      },
    });
  },
);

export const unregisterPushHandler = handleForAnyone(unregisterPush, ({server, input}) =>
  relistToken(server, input.token),
);
