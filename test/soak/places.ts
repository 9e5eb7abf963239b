import {sendAnnouncement} from '../../domain/announcements/callables';
import {publishDocument} from '../../domain/documents/callables';
import {documents} from '../../domain/documents/records';
import {getPoster} from '../../domain/timeclock/callables';
import {createTeam} from '../support/team';

/** A company with what the actions refer to. */
export async function createPlace(subjects: number) {
  const team = await createTeam();
  const {company, owner} = team;
  const policyIds = [];
  for (let count = 0; count < subjects; count += 1) {
    const text = {title: `Policy ${count}`, body: `Rule ${count}`};
    policyIds.push(
      (await company.call(owner, sendAnnouncement, {...text, isPolicy: true})).announcementId,
    );
    await company.call(owner, publishDocument, {
      ...text,
      requiresSignature: true,
      documentId: null,
      pdf: null,
    });
  }
  return {
    ...team,
    policyIds,
    began: Date.now(),
    today: company.today,
    vanId: (await team.addVan('V1')).id,
    code: (await company.call(owner, getPoster, {})).value,
    documents: await company.read.list({collection: documents}),
  };
}
