import {
  addPerson,
  deactivatePerson,
  hideMyPhone,
  invitePeople,
  renewRecoveryCodes,
} from '../../../domain/access/callables';
import {userWithPassword} from '../../../functions/src/access/identityToolkit';
import {PASSWORD} from '../../project';
import {nth, type Sample} from '../sample';

/** A team that has signed in, a new hire whose invitation is in the mail, and someone who left. */
export async function seedAccess({
  company,
  owner,
  manager,
  dispatcher,
  drivers,
}: Sample): Promise<void> {
  const add = (first: string, last: string): Promise<{memberId: string}> =>
    company.call(manager, addPerson, {
      displayName: `${first} ${last}`,
      email: owner.email.replace(/^[^@]+/, first),
      role: 'driver',
      phone: null,
      transporterId: null,
      payrollId: null,
      qualifications: ['Standard Parcel'],
    });
  const [newHire, leaver] = await Promise.all([
    add('Jonah', 'Pike'),
    add('Carla', 'Wynn'),
    company.call(owner, renewRecoveryCodes, {}),
    company.call(nth(drivers, 6), hideMyPhone, {hidden: true}),
    ...[dispatcher, ...drivers].map(({email}) =>
      userWithPassword(company.server.identity, email, PASSWORD),
    ),
  ]);
  await company.call(owner, invitePeople, {memberIds: [newHire.memberId]});
  await company.call(manager, deactivatePerson, leaver);
}
