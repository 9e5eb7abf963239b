import {traceDamage, type DamageTrace} from '../../../domain/fleet/callables';
import {damages, type Damage} from '../../../domain/fleet/damage';
import {vehicles, type Vehicle} from '../../../domain/fleet/vehicles';
import {combine, type Loadable} from '../../lib/loadable';
import {useCall} from '../data/useCall';
import {useFetched} from '../data/useFetched';
import {useRecord} from '../data/useRecord';

interface DamageCase {
  facts: Loadable<{damage: Damage | null; van: Vehicle | null}>;
  trace: Loadable<DamageTrace>;
}

export function useDamageCase(damageId: string): DamageCase {
  const call = useCall();
  const damage = useRecord(damages, damageId);
  const van = useRecord(vehicles, damage.data?.vehicleId);
  const trace = useFetched(`damageTrace/${damageId}`, () => call(traceDamage, {damageId}));
  return {facts: combine({damage, van}), trace};
}
