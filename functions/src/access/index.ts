import {syncMyClaims} from '../../../domain/access/callables';
import type {ServerArea} from '../core/area';
import {handleForAccount} from '../core/handlers';
import {companyHandlers} from './companyHandlers';
import {inviteHandler} from './invitations';
import {peopleHandlers} from './peopleHandlers';
import {redeemHandler} from './recovery';
import {pinFactorHandler, renewCodesHandler} from './secondFactor';
import {syncAccount, syncStaleAccounts} from './syncAccount';

export const accessArea: ServerArea = {
  handlers: [
    pinFactorHandler,
    renewCodesHandler,
    redeemHandler,
    handleForAccount(syncMyClaims, ({server, caller}) => syncAccount(server, caller.uid)),
    ...peopleHandlers,
    inviteHandler,
    ...companyHandlers,
  ],
  jobs: [syncStaleAccounts],
};
