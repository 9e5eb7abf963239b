import {readFileSync} from 'node:fs';
import type {Stop, Visit} from '../stop';

const sampleFile = (name: string) => readFileSync(`dev/sample/files/${name}`);

const dropping = (
  name: string,
  content: (visit: Visit) => Buffer | string = () => sampleFile(name),
): Stop => ({
  name: `import-${name.split('.')[0]}`,
  as: 'owner',
  path: '/import',
  async go(visit) {
    const {page, t} = visit;
    const file = {name, mimeType: 'application/octet-stream', buffer: Buffer.from(content(visit))};
    await page.getByLabel(t('imports:drop.files')).setInputFiles(file);
    await page.getByRole('region', {name}).waitFor();
  },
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
