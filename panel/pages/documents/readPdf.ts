import {Refusal} from '../../../domain/core/refusal';
import {hashOf} from '../../../domain/core/text';

export const MAX_PDF_MEGABYTES = 20;

/** The content hash of a file that may be published. */
export async function hashOfPdf(file: Blob): Promise<string> {
  if (file.size > MAX_PDF_MEGABYTES * 2 ** 20) {
    throw new Refusal('documents:errors.pdfTooLarge', {max: MAX_PDF_MEGABYTES});
  }
  if ((await file.slice(0, 5).text()) !== '%PDF-') throw new Refusal('documents:errors.notPdf');
  return hashOf(new Uint8Array(await file.arrayBuffer()));
}
