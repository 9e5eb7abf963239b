import {acknowledgeAs} from '../../../dev/sample/acknowledging';
import {members} from '../../../domain/access/records';
import {remindOfPolicy} from '../../../domain/announcements/callables';
import {announce, idsOf, toldOf} from '../../support/comms';
import {createTeam} from '../../support/team';

describe('announcements @comms', () => {
  test('a reminder goes only to those it was sent to who still work here and haven’t answered', async () => {
    const team = await createTeam();
    const {company, owner, dispatcher, driver, colleague} = team;
    const leaver = await team.hire('Lee Left');
    const policy = await announce(team);
    expect(await toldOf(company, 'announcements:notices.policy')).toEqual(
      idsOf(dispatcher, driver, colleague, leaver),
    );

    await acknowledgeAs(company, driver, policy);
    await company.change(change => change.update(members, leaver.id, {active: false}));
    await team.hire('Nina New');

    expect(await company.call(owner, remindOfPolicy, {announcementId: policy.id})).toEqual({
      reminded: 2,
    });
    expect(await toldOf(company, 'announcements:notices.reminder')).toEqual(
      idsOf(dispatcher, colleague),
    );
  });

  test('a blank or overlong announcement is refused', async () => {
    const team = await createTeam();
    for (const fields of [{title: '  '}, {body: 'a'.repeat(5001)}]) {
      await expect(announce(team, fields)).rejects.toThrow('common:errors.invalid');
    }
  });
});
