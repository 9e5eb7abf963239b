import {z} from 'zod';
import {personSchema} from '../../access/people';
import {defineLayout, type FileKind} from '../fileKind';
import {transporterIdSchema} from '../people';
import {PERSON_NAME_HEADERS, TRANSPORTER_ID_HEADERS, wordReader} from '../table/headers';
import {findTable} from '../table/table';
import {repeatCheck} from '../table/tableRow';
import {readTransporterId} from '../table/transporterIds';

const person = personSchema.shape;

export const rosterRowSchema = z.object({
  transporterId: transporterIdSchema,
  name: person.displayName,
  email: person.email.nullable(),
  active: z.boolean(),
  phone: person.phone,
  /** Null when the file has no such column. */
  qualifications: person.qualifications.nullable(),
});
export type RosterRow = z.output<typeof rosterRowSchema>;

const layout = defineLayout({
  headers: {
    transporterId: TRANSPORTER_ID_HEADERS,
    name: PERSON_NAME_HEADERS,
    email: ['Email', 'Email address', 'Work email', 'Personal email'],
    status: ['Status', 'Associate status', 'Active'],
    // A work phone stays with the van and passes from driver to driver.
    phone: ['Personal Phone Number', 'Personal phone', 'Phone number', 'Phone', 'Mobile'],
    qualifications: ['Qualifications', 'Qualification'],
  },
  required: ['transporterId', 'name', 'email'],
});

const parseActive = wordReader([
  [true, ['Active', 'Onboarding', 'Yes', 'True']],
  [false, ['Inactive', 'Offboarded', 'Terminated', 'Deactivated', 'No', 'False']],
]);

const parseQualifications = (text: string): string[] | undefined =>
  person.qualifications.safeParse([...new Set(text.split(/ ?[,;|] ?/).filter(Boolean))]).data;

export const rosterFile: FileKind<RosterRow, null> = {
  kind: 'roster',
  layout,
  read(file) {
    const table = findTable(file, layout);
    if (!table) return null;
    const hasStatus = table.columns.status !== undefined;
    const hasQualifications = table.columns.qualifications !== undefined;
    const [repeatsId, repeatsEmail] = [repeatCheck('transporterId'), repeatCheck('email')];

    const rows = table.rows.flatMap((row): RosterRow[] => {
      const transporterId = readTransporterId(row, 'transporterId');
      if (!transporterId || !row.required('name')) return [];
      if (hasStatus && !row.required('status')) return [];
      const name = row.fitting('name', person.displayName);
      const active = !hasStatus || row.parsed('status', 'imports:errors.notActiveWord', parseActive);
      if (!name || active === null || repeatsId(row, transporterId)) return [];

      if (active && !row.text('email')) row.report('email', 'imports:errors.noEmail');
      const email = row.fitting('email', person.email, 'imports:errors.notEmail');
      // Someone who left and came back is listed twice, under two ids.
      if (active && email && repeatsEmail(row, email)) return [];
      const phone = row.fitting('phone', person.phone, 'imports:errors.notPhone');
      const qualifications =
        hasQualifications && !row.text('qualifications')
          ? []
          : row.parsed('qualifications', 'imports:errors.tooLong', parseQualifications);
      return [{transporterId, name, email, active, phone, qualifications}];
    });
    return {rows, problems: table.problems, details: null};
  },
};
