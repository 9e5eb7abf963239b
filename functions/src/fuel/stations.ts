import {Refusal} from '../../../domain/core/refusal';
import {
  fuelStations,
  MAX_FUEL_STATIONS,
  removeFuelStation,
  saveFuelStation,
} from '../../../domain/fuel/stations';
import {handle} from '../core/handlers';

export const saveStationHandler = handle(saveFuelStation, async ({change, actor, input}) => {
  if (input.id) {
    await change.require(fuelStations, input.id);
  } else if ((await change.list({collection: fuelStations})).length >= MAX_FUEL_STATIONS) {
    throw new Refusal('fuel:errors.tooMany', {max: MAX_FUEL_STATIONS});
  }
  const id = input.id ?? change.newId();
  change.set(fuelStations, {...input, id});
  change.audit(actor, input.id ? 'fuel:audit.edited' : 'fuel:audit.added', {name: input.name});
  return {id};
});

export const removeStationHandler = handle(
  removeFuelStation,
  async ({change, actor, input: {id}}) => {
    const {name} = await change.require(fuelStations, id);
    change.remove(fuelStations, id);
    change.audit(actor, 'fuel:audit.removed', {name});
  },
);
