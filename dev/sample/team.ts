import {hashOf, searchable} from '../../domain/core/text';
import {SAMPLE_STATION} from '../project';
import {LocalCompany, type Hire} from './localCompany';
import {nth, type SampleTeam} from './sample';

const DRIVERS =
  `Marisol Vega, Andre Whitfield, Priya Raman, Tomás Herrera, Keisha Boyd, Dmitri Volkov,
Hannah Okafor, Luis Quintero, Mei Lin Zhao, Jamal Prescott, Siobhán Doyle, Omar Haddad, Bianca Ferraro,
Cody Lindgren, María Guadalupe Fernández de la Torre, Terrence Mays, Yuki Tanabe, Grace Adeyemi,
Wesley Kowalski, Rosa Delgado, Isaac Brandt, Noor Siddiqui, Elijah Strand, Camila Rojas, Victor Nwosu,
Paige Holcomb, Rafael Duarte, Tasha Greer, Minh Pham, Owen Gallagher, Lucía Montes, Darius Cole,
Anika Shah, Brett Sorensen, Imani Wells, Felipe Arango, Joy Castellano, Sam Redcloud, Nadia Petrova,
Theo Marchetti`.split(/,\s+/);

/** `mailDomain` keeps one run's accounts apart from another's. `surnames` lengthens every name. */
export async function seedTeam(mailDomain: string, surnames: string = ''): Promise<SampleTeam> {
  const lengthened = (name: string): string => `${name} ${surnames}`.trim();
  const person = (displayName: string, role: Hire['role'], index: number): Hire => ({
    displayName: lengthened(displayName),
    role,
    email: `${searchable(displayName).split(' ')[0]}@${mailDomain}`,
    phone: `+131255501${String(index).padStart(2, '0')}`,
    payrollId: `P-${1000 + index}`,
  });

  const company = await LocalCompany.create({
    name: lengthened('Lakeshore Parcel'),
    timezone: 'America/Chicago',
    station: SAMPLE_STATION,
    dispatchPhone: '+13125550199',
  });
  const [owner, manager, dispatcher] = await Promise.all([
    company.hire(person('Olivia Bennett', 'owner', 90)),
    company.hire(person('Marcus Reed', 'manager', 91)),
    company.hire(person('Dana Kim', 'dispatcher', 92)),
  ]);
  const drivers = await Promise.all(
    DRIVERS.map(async (name, index) => {
      const transporterId = `A${hashOf(name).slice(0, 12).toUpperCase()}`;
      const qualifications = [
        'Standard Parcel',
        ...(index % 4 === 3 ? [] : ['EDV']),
        ...(index % 5 === 4 ? ['Step Van', 'DOT'] : []),
      ];
      return {
        ...(await company.hire({...person(name, 'driver', index), transporterId, qualifications})),
        transporterId,
      };
    }),
  );

  // A new company with nothing in it, where one of the drivers above is a dispatcher.
  const second = await LocalCompany.create({name: 'Mesa Last Mile', timezone: 'America/Phoenix'});
  await second.hire({...person('Nora Ellison', 'owner', 93), enrolled: false});
  await second.hire(person('Theo Marchetti', 'dispatcher', 39));

  return {company, owner, manager, dispatcher, drivers, driver: nth(drivers, 0)};
}
