import type {z} from 'zod';
import {hashOf} from '../../domain/core/text';
import {
  publishDocument,
  reserveDocumentFile,
  type UploadedPdf,
} from '../../domain/documents/callables';
import {documents, type CompanyDocument} from '../../domain/documents/records';
import {remotePathOf} from '../media/localMediaStore';
import {shelve} from '../media/mediaShelf';
import type {LocalCompany, Person} from './localCompany';

/** A one-page PDF. Its text is ASCII, without brackets or backslashes. */
export function pdfOf(title: string, lines: string[]): string {
  const page = `BT /F 24 Tf 28 TL 56 720 Td (${title}) Tj /F 15 Tf T* ${lines.map(line => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${page.length}>>\nstream\n${page}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let pdf = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, position) => {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${pdf}${index}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF\n`;
}

export async function uploadAs(
  company: LocalCompany,
  publisher: Person,
  pdf: string,
): Promise<UploadedPdf> {
  const {fileId} = await company.call(publisher, reserveDocumentFile, {});
  await shelve(fileId, pdf);
  return {fileId, remotePath: remotePathOf(fileId), contentHash: hashOf(pdf)};
}

export async function publishAs(
  company: LocalCompany,
  publisher: Person,
  fields: Partial<z.input<typeof publishDocument.input>> & {title: string},
): Promise<CompanyDocument & {type: 'document'}> {
  const input = {documentId: null, requiresSignature: false, body: '', pdf: null, ...fields};
  const {documentId} = await company.call(publisher, publishDocument, input);
  return {...(await company.read.require(documents, documentId)), type: 'document'};
}
