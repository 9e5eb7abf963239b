import {SAMPLE_STATION} from '../../dev/project';
import {repeatMorningFetch} from '../../dev/weather/morningFetch';
import {orgs} from '../../domain/access/records';
import {createTeam} from '../support/team';
import {expect, test} from './support/fixtures';

test('the morning’s forecast and a dispatcher’s alert reach Today', async ({openPhone}) => {
  const {company, driver, dispatcher, addRoute} = await createTeam({station: SAMPLE_STATION});
  await addRoute('CX1', {memberId: driver.id});
  const {server} = company;
  const org = await company.read.require(orgs, company.orgId);
  const phone = await openPhone(driver);

  const forecast = () => Promise.reject(new Error('The service is down'));
  await repeatMorningFetch({...server, weather: {...server.weather, forecast}}, org);
  await expect(phone.text("Today's forecast isn't available")).toBeVisible();
  await repeatMorningFetch(server, org);
  await expect(phone.text('Caution: Wind up to 31 mph')).toBeVisible();
  await expect(phone.text(/Slow down on bridges.*57°F.*National Weather Service/s)).toBeVisible();

  const desk = await openPhone(dispatcher);
  await desk.openTab('Work');
  await desk.button('Weather and safety').click();
  await desk.button('Post alert').click();
  await expect(desk.text('This is required.')).toBeVisible();
  await desk.getByLabel('What should drivers know?').fill('Bridge on 31st is closed');
  await desk.getByRole('radio', {name: 'Danger'}).click();
  await desk.button('Post alert').click();
  await expect(phone.text('Danger: Bridge on 31st is closed')).toBeVisible();

  await desk.button('Withdraw').click();
  await desk.answer('Withdraw');
  await expect(phone.text('Danger: Bridge on 31st is closed')).toBeHidden();
});
