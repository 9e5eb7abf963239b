// Small tables in the shapes that a station exports.

export const ROSTER = [
  ['Name and ID', 'TransporterID', 'Qualifications', 'Personal Phone Number', 'Email', 'Status'],
  ['Inés  Muñoz', 'A1INES', 'Standard Parcel , EDV', '3125550111', 'Ines@x.example', 'ACTIVE'],
  ['Bo T Park', 'a2bo', '', '(312) 555-0112', 'bo@x.example', 'ACTIVE'],
  ['Lee Gone', 'A3LEE', 'Step Van', 'N/A', 'lee@x.example', 'INACTIVE'],
];

export const WAVE_SHEET = [
  ['Route Code', 'Dispatch Time', 'DA ID', 'Names', 'Staging', 'Packages'],
  ['CX1', '9:50 AM', 'A1INES', 'Inés María Muñoz', 'STG.A1', '267'],
  ['CX2', '10:10', 'A2BO', 'Bo Park', 'STG.A2', '0'],
  ['CX3', '-', '', '', 'No Data', 'Coming Soon'],
];

export const ROUTES_EXPORT = [
  [
    'Route code',
    'Transporter Id',
    'Driver name',
    'Delivery Service Type',
    'total deliveries',
    'Planned Departure Time',
  ],
  ['CX1', 'A2BO|A1INES', 'Bo Park|Inés Muñoz', 'Standard Parcel', '270', '10:20am'],
  ['CX2', 'A2BO', 'Bo Park', 'Step Van', '301', '12:05pm'],
];

export const VEHICLES = [
  [
    'vin',
    'vehicleName',
    'serviceType',
    'licensePlateNumber',
    'type',
    'operationalStatus',
    'statusReasonMessage',
    'status',
  ],
  ['1TESTVAN000000001', '52', 'Step Van', '0041207', 'Owned', 'OPERATIONAL', '', 'ACTIVE'],
  ['1TESTVAN000000002', 'E-7', 'Electric', 'ab 123', 'Leased', 'GROUNDED', 'Recall', 'ACTIVE'],
  ['1TESTVAN000000003', '', 'Electric', '7788', 'Leased', 'NOT_OPERATIONAL', '', 'ACTIVE'],
  ['1TESTVAN000000004', 'R1', '', '', 'Rental', 'OPERATIONAL', '', 'INACTIVE'],
];

export const SCHEDULE = [
  ['Associate Name', 'Transporter ID', 'Sun, 13/Sep', 'Mon, 14/Sep', 'Tue, 15/Sep'],
  ['Total Rostered', '', '1', '2', '0'],
  ['Inés Muñoz', 'A1INES', 'Electric\n9:50am • 10 hrs', 'Standby\n12:15pm • 4.5 hrs', ''],
  ['Bo Park', 'A2BO', '', 'Extra Large Van Level 1\n6:00pm • 8 hrs', 'Off'],
];

/** A copy of a table with one cell set. Rows count as in a spreadsheet, from the header's 1. */
export const withCell = (table, row, header, value) =>
  table.with(row - 1, table[row - 1].with(table[0].indexOf(header), value));

/** Accounts are shared by all companies, so each test needs addresses of its own. */
export const rosterAt = domain =>
  ROSTER.map(row => row.map(cell => cell.replace('@x.example', `@${domain}.example`)));
