import {randomUUID} from 'node:crypto';
import {request} from 'node:http';
import {startHeadlessPhone} from '../../../dev/headless/headlessPhone';
import {temporaryFile} from '../../../dev/headless/memoryFiles';
import {remotePathOf} from '../../../dev/media/localMediaStore';
import {originOf} from '../../../dev/stack/ports';
import {inspections, newInspection} from '../../../domain/fleet/inspections';
import {mediaStoreContract} from '../../contracts/mediaStore';
import {createTeam} from '../../support/team';

const phones = [];
afterAll(() => Promise.all(phones.map(phone => phone.quit())));

async function phoneOf(person) {
  const phone = startHeadlessPhone();
  phones.push(phone);
  await phone.signIn(person);
  return phone;
}

mediaStoreContract(async () => {
  const {company, driver, dispatcher, colleague, addVan} = await createTeam();
  const van = await addVan('V1');
  const owner = await phoneOf(driver);
  return {
    owner: owner.media,
    reader: (await phoneOf(dispatcher)).media,
    stranger: (await phoneOf(colleague)).media,
    writeLocal: temporaryFile,
    readLocal: async uri => (await fetch(uri)).text(),
    async newFileRecord() {
      const uuid = randomUUID();
      const fields = newInspection({
        vehicleId: van.id,
        date: company.today,
        submittedAt: Date.now(),
        photos: {front: uuid},
      });
      await company.arrive(driver, {
        collection: inspections,
        fields,
        files: [{id: uuid, type: 'jpg'}],
      });
      return {uuid, path: remotePathOf(uuid)};
    },
    async putAndCut(uuid, content) {
      const headers = {
        authorization: `Bearer ${await owner.session.user.getIdToken()}`,
        'content-length': content.length,
      };
      const upload = request(`${originOf('phone')}/${remotePathOf(uuid)}`, {
        method: 'PUT',
        headers,
      });
      await new Promise(resolve =>
        upload
          .on('error', resolve)
          .write(content.slice(0, content.length / 2), () => upload.destroy()),
      );
    },
  };
});
