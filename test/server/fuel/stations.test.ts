import {
  fuelStations,
  MAX_FUEL_STATIONS,
  removeFuelStation,
  saveFuelStation,
} from '../../../domain/fuel/stations';
import {createTeam} from '../../support/team';

const STATION = {name: 'Corner Fuel', address: '', note: '', lat: 41.8, lng: -87.7, approved: true};
const NOT_FOUND = {key: 'common:errors.notFound'};

const save = ({company, owner}, details = {}) =>
  company.call(owner, saveFuelStation, {...STATION, ...details});

describe('fuel stations @fleet', () => {
  test('a station is added, edited and removed, and a late edit doesn’t bring it back', async () => {
    const team = await createTeam();
    const listed = () => team.company.read.list({collection: fuelStations});
    const {id} = await save(team);
    await save(team, {id, approved: false, lat: ' 41.9 '});
    expect(await listed()).toMatchObject([{id, approved: false, lat: 41.9}]);

    await team.company.call(team.owner, removeFuelStation, {id});
    await expect(save(team, {id})).rejects.toMatchObject(NOT_FOUND);
    expect(await listed()).toEqual([]);
  });

  test('another company’s station can’t be edited', async () => {
    const {id} = await save(await createTeam());
    await expect(save(await createTeam(), {id})).rejects.toMatchObject(NOT_FOUND);
  });

  test('a missing name or an impossible place is refused', async () => {
    const team = await createTeam();
    for (const bad of [
      {name: ' '},
      {lat: 90.1},
      {lng: -181},
      {lat: ''},
      {lng: 'west'},
      {lat: null},
    ]) {
      await expect(save(team, bad)).rejects.toMatchObject({key: 'common:errors.invalid'});
    }
  });

  test('a full list takes edits but no more stations', async () => {
    const team = await createTeam();
    await team.company.change(change => {
      for (let count = 1; count < MAX_FUEL_STATIONS; count += 1)
        change.set(fuelStations, {...STATION, id: change.newId()});
    });
    const {id} = await save(team);
    await expect(save(team)).rejects.toMatchObject({key: 'fuel:errors.tooMany'});
    await expect(save(team, {id, name: 'Renamed'})).resolves.toEqual({id});
  });
});
