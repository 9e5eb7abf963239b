import {LocalCompany} from '../../dev/sample/localCompany';
import type {Sample} from '../../dev/sample/sample';

/** A company on its first day: one person in each role, all with long names, and nothing else. */
export async function seedNewCompany(mailDomain: string): Promise<Sample> {
  const company = await LocalCompany.create({
    name: 'Greater Susquehanna Valley Last Mile Logistics',
    timezone: 'America/New_York',
  });
  const hire = (role, displayName) =>
    company.hire({displayName, role, email: `${role}@${mailDomain}`});
  const [owner, manager, dispatcher, driver] = await Promise.all([
    hire('owner', 'Alexandria Montgomery-Featherstone'),
    hire('manager', 'Oluwadamilola Adeyemi-Richardson'),
    hire('dispatcher', 'Christopher Papadopoulos-Whitfield'),
    hire('driver', 'Maximiliano Fernández de la Torre y Villalobos'),
  ]);
  const drivers = [{...driver, transporterId: ''}];
  return {company, owner, manager, dispatcher, driver, drivers, vans: [], routes: []};
}
