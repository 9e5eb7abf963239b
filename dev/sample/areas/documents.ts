import {addDays, HOUR, instantOf} from '../../../domain/core/time';
import {acknowledgeAll, acknowledgeAs} from '../acknowledging';
import type {Person} from '../localCompany';
import {pdfOf, publishAs, uploadAs} from '../publishing';
import type {Sample} from '../sample';

const AGREEMENT = `You are responsible for the van from your pre-route inspection until you hand back its keys.

1. Inspect and photograph the van before and after every route.

2. Wear your seat belt whenever the van moves, and close the sliding door between stops.

3. Carry no passengers, and make no personal trips.

4. Use the fuel card only for the van it belongs to, at an approved station.`;

const ADDED_TERM =
  '5. Report any contact with a vehicle, a person or property before you leave the scene, however slight.';

const DOGS = `Look for signs of a dog before you leave the van: bowls, toys, a worn path along the fence.

If a dog is loose, stay in the van and call the customer. No package is worth a bite.

If one approaches, stand still, keep the package between you and back away slowly. Report every bite at once, even if the skin isn't broken.`;

const WINTER = [
  'Clear snow from the roof, lights, mirrors and cameras before you leave.',
  'Keep eight seconds between you and the vehicle ahead.',
  'Bridges and shaded streets freeze first.',
  'Stay out of unplowed driveways. Park on the street and walk.',
  'Wear your ice cleats, and keep three points of contact on the step.',
  'If you get stuck, stop spinning the wheels and call dispatch.',
];

export async function seedDocuments({company, owner, dispatcher, drivers}: Sample): Promise<void> {
  async function publish(
    daysAgo: number,
    fields: Parameters<typeof publishAs>[2],
    signers: Person[],
  ): Promise<string> {
    const at = instantOf(addDays(company.today, -daysAgo), '07:30', company.timezone);
    const document = await publishAs(company.with({now: () => at}), owner, fields);
    const people = [dispatcher, ...signers];
    await (document.requiresSignature
      ? Promise.all(
          people.map((signer, index) =>
            acknowledgeAs(company, signer, document, {at: at + (index + 1) * HOUR, signed: true}),
          ),
        )
      : acknowledgeAll(company, people, document, at));
    return document.id;
  }

  const agreement = {title: 'Vehicle use agreement', requiresSignature: true};
  const guide = 'Winter driving guide';
  await Promise.all([
    publish(64, {...agreement, body: AGREEMENT}, drivers.slice(0, 1)).then(documentId =>
      publish(
        2,
        {...agreement, documentId, body: `${AGREEMENT}\n\n${ADDED_TERM}`},
        drivers.slice(1, 5),
      ),
    ),
    publish(30, {title: 'Dog safety', body: DOGS}, drivers.slice(0, 22)),
    uploadAs(company, owner, pdfOf(guide, WINTER)).then(pdf =>
      publish(12, {title: guide, pdf}, drivers.slice(0, 12)),
    ),
  ]);
}
