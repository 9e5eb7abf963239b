import {DecodeUTF8, Unzip, UnzipInflate} from 'fflate';
import {Refusal} from '../../core/refusal';
import {MAX_UNPACKED_MB, MEGABYTE} from '../limits';

/** Deflate grows data a thousandfold at most, so one step overshoots the limit by 4 MB at most. */
const STEP_BYTES = 4096;

function refuseBeyondLimit(size: number): void {
  if (size > MAX_UNPACKED_MB * MEGABYTE) {
    throw new Refusal('imports:errors.unpacksTooLarge', {max: MAX_UNPACKED_MB});
  }
}

/** A workbook's XML parts by path. It counts what comes out, as an archive can misstate its sizes. */
export function unpack(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
  let unpacked = 0;
  const archive = new Unzip(entry => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    refuseBeyondLimit(unpacked + (entry.originalSize ?? 0));
    const text = new DecodeUTF8(more =>
      parts.set(entry.name, (parts.get(entry.name) ?? '') + more),
    );
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      refuseBeyondLimit(unpacked);
      text.push(chunk, isLast);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return parts;
}
