import {useState} from 'react';
import {v4 as newUuid} from 'uuid';
import {Refusal} from '../../../../domain/core/refusal';
import {compareText} from '../../../../domain/core/text';
import {openFile} from '../../../../domain/imports/file/openFile';
import type {SourceFile} from '../../../../domain/imports/fileKind';
import {FILE_KINDS, recognize, type Recognized} from '../../../../domain/imports/recognize';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useServices} from '../../../../src/context/ServicesContext';
import {UNRECOGNIZED, type ImportOutcome} from '../importReview';

export interface DroppedFile {
  id: string;
  name: string;
  content: {file: SourceFile; reading: Recognized} | Refusal;
  outcome?: ImportOutcome;
}

interface DroppedFiles {
  /** In the order that they should be imported. */
  files: DroppedFile[];
  opening: boolean;
  add(picked: File[]): Promise<void>;
  remove(id: string): void;
  finish(id: string, outcome: ImportOutcome): void;
}

const rankOf = ({content}: DroppedFile): number =>
  content instanceof Refusal ? -1 : FILE_KINDS.findIndex(({kind}) => kind === content.reading.kind);

const isWaiting = ({content, outcome}: DroppedFile): boolean =>
  !outcome && !(content instanceof Refusal);

export function useDroppedFiles(): DroppedFiles {
  const {today} = useCompany();
  const {report} = useServices();
  const [files, setFiles] = useState<DroppedFile[]>([]);
  const [opening, setOpening] = useState(false);

  async function contentOf(picked: File): Promise<DroppedFile['content']> {
    try {
      const file = await openFile(picked);
      const unrecognized = {kind: UNRECOGNIZED, rows: [], problems: [], details: null};
      return {file, reading: recognize(file, today) ?? unrecognized};
    } catch (error) {
      if (error instanceof Refusal) return error;
      report(error);
      return new Refusal('imports:errors.unreadable');
    }
  }

  async function add(picked: File[]): Promise<void> {
    setOpening(true);
    const added: DroppedFile[] = [];
    for (const file of picked) {
      added.push({id: newUuid(), name: file.name, content: await contentOf(file)});
    }
    // A file that is dropped again, once fixed, takes the place of its earlier self.
    const stays = (file: DroppedFile): boolean =>
      isWaiting(file) && added.every(({name}) => name !== file.name);
    setFiles(earlier =>
      [...earlier.filter(stays), ...added].sort(
        (a, b) => rankOf(a) - rankOf(b) || compareText(a.name, b.name),
      ),
    );
    setOpening(false);
  }

  return {
    files,
    opening,
    add,
    remove: id => setFiles(all => all.filter(file => file.id !== id)),
    finish: (id, outcome) =>
      setFiles(all => all.map(file => (file.id === id ? {...file, outcome} : file))),
  };
}
