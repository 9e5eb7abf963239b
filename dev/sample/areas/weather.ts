import {orgs} from '../../../domain/access/records';
import {repeatMorningFetch} from '../../weather/morningFetch';
import type {Sample} from '../sample';

export async function seedWeather({company}: Sample): Promise<void> {
  await repeatMorningFetch(company.server, await company.read.require(orgs, company.orgId));
}
