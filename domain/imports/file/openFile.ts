import {Refusal} from '../../core/refusal';
import type {SourceFile} from '../fileKind';
import {MAX_FILE_MB, MEGABYTE} from '../limits';
import {readDelimited} from './delimited';
import {readWorkbook} from './workbook';

/** The part of a browser's `File` that the importer uses. */
export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export async function openFile(file: PickedFile): Promise<SourceFile> {
  if (file.size > MAX_FILE_MB * MEGABYTE) {
    throw new Refusal('imports:errors.tooLarge', {max: MAX_FILE_MB});
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const all = isWorkbook ? await readWorkbook(bytes) : [readDelimited(bytes)];
  const sheets = all.filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) throw new Refusal('imports:errors.empty');
  return {name: file.name, sheets};
}
