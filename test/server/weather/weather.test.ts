import {once} from 'node:events';
import express from 'express';
import {HOST} from '../../../dev/project';
import {SKIES} from '../../../dev/weather/skies';
import {standInService} from '../../../dev/weather/standInService';
import {orgs} from '../../../domain/access/records';
import {MINUTE} from '../../../domain/core/time';
import {notifications} from '../../../domain/notifications/records';
import {
  forecastIdOf,
  getWeatherSource,
  postSafetyAlert,
  weatherAlerts,
  withdrawSafetyAlert,
} from '../../../domain/weather/alerts';
import {checkCompany, checkEveryCompany} from '../../../functions/src/weather/checkWeather';
import {createWeatherService} from '../../../functions/src/weather/weatherService';
import {createTeam} from '../../support/team';

// Far from any date on which another test's company has shifts.
const DATE = '2041-01-15';
const FIVE_IN_CHICAGO = Date.parse(`${DATE}T11:00Z`);

let sky, now, requests, listener, weather;

beforeAll(async () => {
  listener = express()
    .use((request, _response, next) => {
      requests.push({url: request.url, agent: request.headers['user-agent']});
      next();
    })
    .use(
      '/nws',
      standInService(
        () => sky,
        () => now,
      ),
    )
    .listen(0, HOST);
  await once(listener, 'listening');
  weather = createWeatherService(
    `http://${HOST}:${listener.address().port}/nws`,
    'ops@test.example',
  );
});
afterAll(() => void listener.close().closeAllConnections());
beforeEach(() => void ([sky, now, requests] = [SKIES.fair, FIVE_IN_CHICAGO, []]));

async function station(details = {}, date = DATE) {
  const team = await createTeam({station: {lat: 41.833912, lng: -87.72}, ...details});
  await team.addRoute('CX1', {date, memberId: team.driver.id});
  const {server, read, orgId} = team.company.with({weather, now: () => now});
  return {
    ...team,
    server,
    check: async () => checkCompany(server, await read.require(orgs, orgId)),
    forecast: (day = date) => read.get(weatherAlerts, forecastIdOf(orgId, day)),
    notices: () => read.list({collection: notifications}),
  };
}

test.each([
  ['America/New_York', '10:00', '09:00'],
  ['America/Phoenix', '12:00', '12:00'],
  ['Pacific/Honolulu', '15:00', '15:00'],
])('05:00 in %s is %s UTC in winter and %s in summer', async (timezone, winter, summer) => {
  const {check, forecast, addRoute, driver} = await station({timezone});
  await addRoute('CX1', {date: '2041-07-15', memberId: driver.id});
  for (const [date, time] of Object.entries({[DATE]: winter, '2041-07-15': summer})) {
    now = Date.parse(`${date}T${time}Z`) - MINUTE;
    await check();
    expect(await forecast(date)).toBeNull();
    now += MINUTE;
    await check();
    expect(await forecast(date)).toMatchObject({severity: 'info', outlook: {problem: null}});
  }
});

test('the day’s drivers are told once, and the service is asked no more', async () => {
  const {check, notices, driver} = await station();
  sky = SKIES.wind;
  await Promise.all([check(), check()]);
  expect(requests).toContainEqual({
    url: '/nws/points/41.8339,-87.72',
    agent: 'Vanward (ops@test.example)',
  });
  requests = [];
  await check();
  expect(requests).toEqual([]);
  expect(await notices()).toMatchObject([
    {memberId: driver.id, kind: 'weather:notices.wind', params: {figure: 31}},
  ]);
});

test('a driver who is scheduled later is told, and nobody twice', async () => {
  const {check, notices, addRoute, driver, colleague} = await station();
  sky = SKIES.wind;
  await check();
  await addRoute('CX2', {date: DATE, memberId: colleague.id});
  await check();
  await check();
  const told = (await notices()).map(notice => notice.memberId);
  expect(told.sort()).toEqual([driver.id, colleague.id].sort());
});

test('hours that are scheduled later are tested, and known hours aren’t again', async () => {
  const {check, forecast, addRoute, colleague} = await station();
  await check();
  [sky, requests] = [SKIES.wind, []];
  await addRoute('CX2', {date: DATE, memberId: colleague.id});
  await check();
  expect(requests).toEqual([]);
  await addRoute('CX2', {date: DATE, memberId: colleague.id, standUpTime: '12:00'});
  await check();
  expect((await forecast()).severity).toBe('caution');
});

test('nothing is fetched on a day without shifts', async () => {
  const {check} = await station({}, '2041-02-01');
  await check();
  expect(requests).toEqual([]);
});

test('a failed or stale fetch says so, and is tried again', async () => {
  const {check, forecast, notices} = await station();
  for (const [name, problem] of Object.entries({down: 'unreachable', stale: 'stale', fair: null})) {
    sky = SKIES[name];
    await check();
    expect((await forecast()).outlook.problem).toBe(problem);
  }
  expect(await notices()).toEqual([]);
});

test('a warning goes out though the forecast is stale, and survives a later failure', async () => {
  const {check, forecast, notices} = await station();
  for (sky of [{...SKIES.storm, hoursOld: 88}, SKIES.down, SKIES.storm]) {
    await check();
    expect((await forecast()).severity).toBe('danger');
  }
  expect(await notices()).toMatchObject([{kind: 'weather:notices.warning'}]);
});

test('one company’s failure doesn’t stop the others', async () => {
  const date = '2041-03-01';
  now = Date.parse(`${date}T11:00Z`);
  const [broken, sound] = await Promise.all([
    station({station: {lat: 1, lng: 1}}, date),
    station({}, date),
  ]);
  const forecast = point => {
    if (point.lat === 1) throw new Error('A fault in the adapter');
    return weather.forecast(point);
  };
  await checkEveryCompany({...sound.server, weather: {...weather, forecast}});
  expect(await broken.forecast()).toBeNull();
  expect(await sound.forecast()).toMatchObject({source: 'National Weather Service'});
});

test('a safety alert reaches those working, and can be withdrawn while the forecast can’t', async () => {
  const {company, dispatcher, driver, check, forecast, notices} = await station();
  const call = (callable, input) =>
    company.with({now: () => now}).call(dispatcher, callable, input);
  await call(postSafetyAlert, {severity: 'info', summary: 'Gate code changed'});
  await call(postSafetyAlert, {severity: 'danger', summary: 'Black ice'});
  expect(await notices()).toMatchObject([{memberId: driver.id, params: {summary: 'Black ice'}}]);

  for (const {id} of await company.read.list({collection: weatherAlerts}))
    await call(withdrawSafetyAlert, {id});
  expect(await company.read.list({collection: weatherAlerts})).toEqual([]);
  await check();
  await expect(call(withdrawSafetyAlert, await forecast())).rejects.toThrow('forecastStays');
});

test('the panel can tell that no weather address is set', async () => {
  const {company, dispatcher} = await createTeam();
  expect(await company.with({weather: undefined}).call(dispatcher, getWeatherSource, {})).toEqual({
    name: null,
  });
});
