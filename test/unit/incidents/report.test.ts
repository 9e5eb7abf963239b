import {reportSchema} from '../../../domain/incidents/report';

test('a report’s time is the company’s, and can’t lie ahead @comms', () => {
  const now = Date.parse('2027-01-08T20:30Z');
  const fields = {
    type: 'dog',
    driverId: 'o_a',
    vehicleId: null,
    date: '2027-01-08',
    description: ' Bitten ',
    photoIds: [],
  };
  const at = time => reportSchema('America/Chicago', () => now).safeParse({...fields, time});

  expect(at('14:30').data).toMatchObject({occurredAt: now, description: 'Bitten'});
  expect(at('14:31').error.issues).toMatchObject([
    {path: ['time'], message: 'incidents:errors.inFuture'},
  ]);
});
