import {companySchema} from '../domain/access/company';
import {personSchema} from '../domain/access/people';
import {requireRoom} from '../functions/src/access/accountRecords';
import {addPeople} from '../functions/src/access/addPeople';
import {findUsers} from '../functions/src/access/authUsers';
import {createCompany} from '../functions/src/access/createCompany';
import {mailSignInLink} from '../functions/src/access/identityToolkit';
import {operatorCommand} from './operator';

operatorCommand({
  usage: 'create-company -- --name NAME --timezone ZONE --owner NAME --email EMAIL',
  options: companySchema
    .pick({name: true, timezone: true})
    .extend({owner: personSchema.shape.displayName, email: personSchema.shape.email}),

  async run(server, {name, timezone, owner, email}) {
    // Checked first, so that a refusal leaves no company without an owner.
    const [existing] = await findUsers(server, [{email}]);
    if (existing) await requireRoom(server, [existing.uid]);

    const orgId = await createCompany(server, {name, timezone});
    await addPeople(server, orgId, [{displayName: owner, email, role: 'owner'}]);
    const created = `Created ${name} (${orgId}) with ${owner} as its owner.`;
    await mailSignInLink(server.identity, email).catch((error: Error) => {
      throw new Error(
        `${created} The invitation failed (${error.message}): they can ask for a link on the sign-in page.`,
      );
    });
    return `${created} A sign-in link is on its way to ${email}.`;
  },
});
