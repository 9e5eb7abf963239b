import {say} from '../../dev/sample/chatting';
import {deactivatePerson} from '../../domain/access/callables';
import {dispatchChannelIdOf} from '../../domain/chat/channels';
import {messages} from '../../domain/chat/messages';
import {fillThread} from '../support/longThread';
import {expect, test} from './support/fixtures';

async function send(phone, text) {
  await phone.getByRole('textbox', {name: 'Message'}).fill(text);
  await phone.button('Send').click();
}

async function openThread(phone, row) {
  await phone.openTab('Chat');
  await phone.button(row).click();
}

/** A list recycles its rows, so their order in the page isn't their order on screen. */
const topToBottom = locator =>
  locator.evaluateAll(nodes =>
    nodes
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(node => node.textContent),
  );

test('check 7: the sender sees a read tick when the recipient opens a direct thread', async ({
  team,
  openPhone,
}) => {
  const [sender, recipient] = await Promise.all([
    openPhone(team.driver),
    openPhone(team.colleague),
  ]);
  await openThread(sender, 'New chat');
  await sender.getByRole('searchbox', {name: 'Search by first name'}).fill('car');
  await sender.button(/Carl Chen/).click();
  await send(sender, 'Can you take my Saturday?');
  const bubble = sender.button(/^Can you take my Saturday/);

  await expect(recipient.getByRole('tab', {name: 'Chat'})).toContainText('1');
  await recipient.openTab('Chat');
  await expect(bubble).toContainText('Sent');
  await recipient.button('Rita Ruiz. 1 unread. Can you take my Saturday?').click();
  await expect(bubble).toContainText('Read');

  await bubble.click();
  await expect(sender.getByRole('dialog')).toContainText('Carl Chen');
  await recipient.button('Mute').click();
  await recipient.button('Back').click();
  await expect(recipient.button('Rita Ruiz. Muted. Can you take my Saturday?')).toBeVisible();

  await sender.button('Close').click();
  await team.company.call(team.owner, deactivatePerson, {memberId: team.colleague.id});
  await expect(sender.text('Carl Chen is no longer with the company.')).toBeVisible();
  await expect(sender.getByRole('textbox', {name: 'Message'})).toBeHidden();
});

test('messages written offline survive a restart and go once, in order @comms', async ({
  team,
  openPhone,
}) => {
  const {company} = team;
  const channelId = dispatchChannelIdOf(company.orgId);
  const [phone, desk] = await Promise.all([openPhone(team.driver), openPhone(team.dispatcher)]);
  await openThread(phone, /^Dispatch\./);
  await expect(phone.text(/Tell dispatch/)).toBeVisible();

  await phone.setLink('airplane');
  await phone.getByRole('textbox', {name: 'Message'}).fill('a'.repeat(2003));
  await expect(phone.getByRole('alert')).toContainText('3 over');
  await expect(phone.button('Send')).toBeDisabled();
  await send(phone, 'Note 1');
  await phone.button('Attach a photo').click();
  await phone.button('Take photo').click();
  await expect(phone.button('Attached photo')).toBeVisible();
  await send(phone, 'Note 2');
  await send(phone, 'Note 3');
  await expect(phone.text('Not sent')).toHaveCount(3);
  await phone.reload();
  await openThread(phone, /^Dispatch\./);
  await expect(phone.text('Not sent')).toHaveCount(3);

  // The desk reads the thread after the notes were written, and before they arrive.
  await say(company, team.colleague, channelId, 'Loaded and leaving');
  await openThread(desk, /^Dispatch\. 1 unread/);
  await expect(desk.text(/^Loaded and leaving$/)).toBeVisible();
  await desk.button('Back').click();
  await phone.setLink('good');
  await expect(desk.button(/^Dispatch\. 3 unread\. Rita Ruiz: Note 3/)).toBeVisible();
  await expect(phone.text(/^Sent$/)).toHaveCount(3);

  await desk.button(/^Dispatch\./).click();
  await expect
    .poll(() => topToBottom(desk.text(/^Note \d$/)))
    .toEqual(['Note 1', 'Note 2', 'Note 3']);
  await expect(phone.text(/^Read$/)).toHaveCount(3);
  await desk
    .button('Photo from Rita Ruiz')
    .filter({has: desk.locator('img')})
    .click();
  await expect(desk.button('Zoom in')).toBeVisible();
  expect(await company.read.list({collection: messages, parentId: channelId})).toHaveLength(4);
});

test('a dispatcher broadcasts and runs a group @comms', async ({team, openPhone}) => {
  const [desk, phone] = await Promise.all([openPhone(team.dispatcher), openPhone(team.driver)]);
  await openThread(desk, /^Team broadcast\./);
  await send(desk, 'Bridge closed');
  await openThread(phone, /^Team broadcast\. 1 unread/);
  await expect(phone.text('Only dispatch and managers can post here.')).toBeVisible();
  await expect(phone.button('Send')).toHaveCount(0);
  await phone.button('Back').click();

  await desk.button('Back').click();
  await desk.button('New chat').click();
  await desk.button('New group').click();
  await desk.getByLabel('Group name').fill('Rescue crew');
  await desk.button('Create group').click();
  await expect(desk.text('Choose at least one.')).toBeVisible();
  for (const name of [/Rita/, /Carl/]) await desk.getByRole('checkbox', {name}).click();
  await desk.button('Create group').click();
  await desk.button('Help is on the way').click();
  await expect(phone.button(/^Rescue crew\. 1 unread/)).toBeVisible();

  await desk.button('Members').click();
  await desk.getByRole('checkbox', {name: /Rita/}).click();
  await desk.button('Save').click();
  await expect(desk.text('Group of 2')).toBeVisible();
  await expect(phone.button(/^Rescue crew/)).toHaveCount(0);
});

test('a long thread loads earlier messages without jumping @comms @backlog', async ({
  team,
  openPhone,
}) => {
  await fillThread(team.company, team.colleague, dispatchChannelIdOf(team.company.orgId), 70);
  const phone = await openPhone(team.driver);
  await openThread(phone, /^Dispatch\./);
  await expect(phone.text(/^Message 70$/)).toBeInViewport();

  let release;
  await phone.route('**/*:runQuery*', route => void (release = () => route.continue()), {times: 1});
  const scrollUp = async () => {
    await phone.mouse.move(200, 400);
    await phone.mouse.wheel(0, -5000);
  };
  await scrollUp();
  const edge = phone.text(/^Message 42$/);
  await expect(edge).toBeInViewport();
  await expect.poll(() => release).toBeDefined();
  const before = await edge.boundingBox();
  await release();
  await expect(phone.text(/^Message 40$/)).toBeAttached();
  await expect.poll(async () => Math.abs((await edge.boundingBox()).y - before.y)).toBeLessThan(4);

  await expect(async () => {
    await scrollUp();
    await expect(phone.text(/^Message 1$/)).toBeInViewport({timeout: 1000});
  }).toPass();
});
