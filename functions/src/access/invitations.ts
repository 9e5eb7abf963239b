import {invitePeople} from '../../../domain/access/callables';
import {requireRank} from '../../../domain/access/people';
import {members, profiles} from '../../../domain/access/records';
import {indexById} from '../../../domain/core/lists';
import {MINUTE} from '../../../domain/core/time';
import {handleInSteps} from '../core/handlers';
import {transact} from '../core/transact';
import {mailSignInLink} from './identityToolkit';
import {createPacer} from './pacing';

/** A second press or a retry within this time sends no second mail. */
const RESEND_AFTER = MINUTE;

export const inviteHandler = handleInSteps(
  invitePeople,
  async ({server, org, actor, read, input}) => {
    const invited = indexById(await read.getAll(members, input.memberIds));
    for (const {role} of invited.values()) requireRank(actor.role, role);
    const pace = createPacer();
    for (const {id, email, invitedAt = 0} of await read.getAll(profiles, input.memberIds)) {
      const member = invited.get(id);
      if (!member?.active || server.now() - invitedAt < RESEND_AFTER) continue;
      await pace();
      await mailSignInLink(server.identity, email);
      await transact(server, org.id, change => {
        change.update(profiles, id, {invitedAt: server.now()});
        change.audit(actor, 'company:audit.invited', {name: member.displayName});
      });
    }
  },
);
