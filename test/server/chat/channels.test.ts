import {say} from '../../../dev/sample/chatting';
import {saveGroup} from '../../../domain/chat/callables';
import {channels, directChannelIdOf, dispatchChannelIdOf} from '../../../domain/chat/channels';
import {chatMutes} from '../../../domain/chat/mutes';
import {registerPush} from '../../../domain/notifications/callables';
import {peopleToWake} from '../../../functions/src/chat/peopleToWake';
import {createTeam} from '../../support/team';

let team, company;

beforeEach(async () => {
  team = await createTeam();
  company = team.company;
});

describe('channels @comms', () => {
  test('messages from both sides make one direct channel, and none with a stranger', async () => {
    const {driver, colleague} = team;
    await say(company, driver, directChannelIdOf(company.orgId, driver.uid, colleague.uid), 'Hi');
    await say(
      company,
      colleague,
      directChannelIdOf(company.orgId, colleague.uid, driver.uid),
      'Hey',
    );
    await say(company, driver, directChannelIdOf(company.orgId, driver.uid, 'stranger'), 'Anyone?');

    expect(
      await company.read.list({collection: channels, where: [['type', '==', 'direct']]}),
    ).toMatchObject([
      {
        memberNames: {[driver.id]: driver.name, [colleague.id]: colleague.name},
        last: {text: 'Hey'},
        recent: [{memberId: colleague.id}, {memberId: driver.id}],
      },
    ]);
  });

  test('a group takes only this company’s people, and only its members edit it', async () => {
    const {owner, dispatcher, driver} = team;
    const outsider = (await createTeam()).driver;
    const group = {name: 'Wave 1', memberIds: [driver.id, outsider.id]};
    const {channelId} = await company.call(dispatcher, saveGroup, {...group, channelId: null});

    expect((await company.read.require(channels, channelId)).memberIds).toEqual([
      dispatcher.id,
      driver.id,
    ]);
    for (const id of [channelId, dispatchChannelIdOf(company.orgId)]) {
      await expect(company.call(owner, saveGroup, {...group, channelId: id})).rejects.toThrow(
        'common:errors.denied',
      );
    }
  });

  test('in dispatch a driver wakes the staff, and staff wake all who haven’t muted it', async () => {
    const {owner, dispatcher, driver, colleague} = team;
    const channel = await company.read.require(channels, dispatchChannelIdOf(company.orgId));
    const woken = async sender => new Set(await peopleToWake(company.read, channel, sender.id, []));
    for (const person of [owner, dispatcher, driver, colleague])
      await company.call(person, registerPush, {token: person.uid, language: 'en'});
    await company.arrive(colleague, {
      collection: chatMutes,
      id: colleague.id,
      fields: {channelIds: [channel.id]},
    });

    expect(await woken(driver)).toEqual(new Set([owner.id, dispatcher.id]));
    expect(await woken(dispatcher)).toEqual(new Set([owner.id, driver.id]));
  });
});
