import {DecodeUTF8, strToU8, Unzip, UnzipInflate, Zip, ZipPassThrough} from 'fflate';
import {Refusal} from '../../core/refusal';
import {MEGABYTE} from '../limits';
import {checkUnpackedSize} from './workbookLimits';

/** Deflate grows data a thousandfold at most, so one step gives 4 MB at most. */
const STEP_BYTES = 4096;
const CELL_START = /<(?:\w+:)?c\s/;
const USUAL_CELL_LENGTH = 500;

type Sink = (xml: string, isLast: boolean) => void;

/** Passes text on in pieces that split neither a tag nor a number's cell. */
function inWholeTags(sink: Sink): Sink {
  let rest = '';
  return (more, isLast) => {
    // No real tag or text is this long. The part runs on unread, in case its size is the real fault.
    if (rest.length > MEGABYTE) {
      if (isLast) throw new Refusal('imports:errors.brokenWorkbook');
      return;
    }
    const text = rest + more;
    const tail = text.slice(-USUAL_CELL_LENGTH);
    const cell = tail.search(CELL_START);
    rest = cell < 0 ? text.slice(Math.max(0, text.lastIndexOf('<'))) : tail.slice(cell);
    sink(isLast ? text : text.slice(0, text.length - rest.length), isLast);
  };
}

/** Streams a workbook's XML parts. It counts what comes out, as an archive can misstate its sizes. */
export function scanParts(bytes: Uint8Array, sinkFor: (path: string) => Sink): void {
  let unpacked = 0;
  const archive = new Unzip(entry => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    checkUnpackedSize(unpacked + (entry.originalSize ?? 0));
    const text = new DecodeUTF8(inWholeTags(sinkFor(entry.name)));
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      checkUnpackedSize(unpacked);
      text.push(chunk, isLast);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
}

/** The workbook's XML parts, edited piece by piece, as an uncompressed archive. */
export function rewriteParts(bytes: Uint8Array, edit: (xml: string) => string): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  scanParts(bytes, path => {
    const part = new ZipPassThrough(path);
    archive.add(part);
    return (xml, isLast) => part.push(strToU8(edit(xml)), isLast);
  });
  archive.end();

  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}
