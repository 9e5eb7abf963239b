import {Refusal} from '../core/refusal';
import {scoreFileKinds} from '../scores/fileKinds';
import type {FileKind, Reading, SourceFile} from './fileKind';
import {MAX_TITLE_ROWS} from './limits';
import {rosterFile} from './roster/rosterFile';
import {routesFile} from './routes/routesFile';
import {scheduleFile} from './schedule/scheduleFile';
import {columnsIn, missingFields} from './table/headers';
import {vehiclesFile} from './vehicles/vehiclesFile';

/** In the order that several files are imported: people and vans before what refers to them. */
export const FILE_KINDS: readonly FileKind[] = [
  rosterFile,
  vehiclesFile,
  scheduleFile,
  routesFile,
  ...scoreFileKinds,
];

export interface Recognized extends Reading {
  kind: string;
}

/** Reads a file as the kind that its content shows. Null if no kind knows it. */
export function recognize(file: SourceFile, today: string): Recognized | null {
  // A scorecard may well have an email or a route column, while no other file has a standing.
  for (const {kind, read} of new Set<FileKind>([...scoreFileKinds, ...FILE_KINDS])) {
    const reading = read(file, today);
    if (!reading) continue;
    if (reading.rows.length + reading.problems.length === 0) {
      throw new Refusal('imports:errors.noRows');
    }
    const problems = [...reading.problems].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
    return {kind, ...reading, problems};
  }
  return null;
}

/** Why no kind knows a file: the one column that it lacks, if it comes that close. */
export function whyUnrecognized(file: SourceFile): Refusal {
  const rows = file.sheets.flatMap(sheet => sheet.rows.slice(0, MAX_TITLE_ROWS));
  // A name and an id are in nearly every file, so it takes a third known column to come close.
  let closest = {known: 2, column: ''};
  for (const layout of FILE_KINDS.flatMap(kind => kind.layout ?? [])) {
    for (const {cells} of rows) {
      const columns = columnsIn(cells, layout);
      const [field, ...more] = missingFields(columns, layout);
      const known = Object.keys(columns).length;
      if (field && more.length === 0 && known > closest.known) {
        closest = {known, column: layout.headers[field]?.[0] ?? ''};
      }
    }
  }
  return closest.column
    ? new Refusal('imports:errors.missingColumn', {column: closest.column})
    : new Refusal('imports:errors.unknownKind');
}
