import {parseArgs} from 'node:util';
import {audit} from './audit';
import {createDice} from './dice';
import {FaultyPhone} from './faultyPhone';
import {createPlace} from './places';
import {finish, work} from './shift';

const PHONES = 3;

const {values: options} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    actions: {type: 'string', default: '2100'},
    break: {type: 'string'},
  },
});

async function soak() {
  const each = Math.ceil(Number(options.actions) / PHONES);
  const places = [await createPlace(Math.ceil(each / 40)), await createPlace(Math.ceil(each / 40))];
  const hireInBoth = async name => {
    const {email} = await places[0].hire(name);
    return places[1].hire(name, 'driver', {email});
  };

  const faults = {};
  const clock = {offset: 0};
  let serial = 0;
  const shared = {
    clock,
    ledger: [],
    nextSerial: () => (serial += 1),
    note: fault => (faults[fault] = (faults[fault] ?? 0) + 1),
  };
  const shifts = [];
  for (let index = 0; index < PHONES; index += 1) {
    const users = [await hireInBoth(`Early ${index}`), await hireInBoth(`Late ${index}`)];
    const phone = await FaultyPhone.start(
      users[0],
      createDice(`${options.seed}/link ${index}`),
      shared.note,
      options.break,
    );
    shifts.push({
      ...shared,
      phone,
      users,
      places: [...places],
      dice: createDice(`${options.seed}/phone ${index}`),
    });
  }

  const trueNow = Date.now;
  Date.now = () => trueNow() + clock.offset;
  await Promise.all(shifts.map(shift => work(shift, each)));
  Date.now = trueNow;
  await Promise.all(shifts.map(finish));

  const findings = await audit(
    places[0].company.server,
    places.map(({company}) => company.orgId),
    shared.ledger,
  );
  console.log(
    `Seed ${options.seed}: ${Object.entries(faults)
      .map(([fault, count]) => `${count} × ${fault}`)
      .join(', ')}`,
  );
  for (const [finding, paths] of Object.entries(findings))
    for (const path of paths.slice(0, 5)) console.log(`${finding}: ${path}`);
  const counts = Object.entries(findings).map(([finding, paths]) => `${paths.length} ${finding}`);
  console.log(
    `${shared.ledger.filter(action => action.saved).length} actions, ${counts.join(', ')}`,
  );
  process.exit(Object.values(findings).flat().length === 0 ? 0 : 1);
}

void soak();
