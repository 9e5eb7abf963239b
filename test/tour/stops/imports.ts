import {readFileSync} from 'node:fs';
import {dropFiles} from '../../e2e/support/dropFiles';
import type {Stop, Visit} from '../stop';

const sampleFile = (name: string) => readFileSync(`dev/sample/files/${name}`);

const dropping = (
  name: string,
  content: (visit: Visit) => Buffer | string = () => sampleFile(name),
): Stop => ({
  name: `import-${name.split('.')[0]}`,
  as: 'owner',
  path: '/import',
  go: visit => dropFiles(visit.page, {[name]: content(visit)}),
});

export const imports: Stop[] = [
  {
    name: 'import',
    as: 'owner',
    path: '/import',
    go: ({page, t}) => page.button(t('imports:drop.choose')).waitFor(),
  },
  dropping('roster.csv', ({sample}) =>
    String(sampleFile('roster.csv')).replaceAll(
      'vanward.example',
      sample.owner.email.split('@')[1],
    ),
  ),
  dropping('vehicles.csv'),
  dropping('schedule.xlsx'),
  dropping('wave-sheet.xlsx'),
  dropping(
    'problems.csv',
    ({sample}) =>
      `Route,Name,Staging,Packages\nCX40,${sample.drivers[30].name},STG.K1,lots\nCX40,,STG.K2,12\n`,
  ),
  dropping('empty.csv', () => ''),
];
