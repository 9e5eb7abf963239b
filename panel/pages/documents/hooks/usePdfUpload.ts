import {useRef} from 'react';
import {Refusal} from '../../../../domain/core/refusal';
import {reserveDocumentFile, type UploadedPdf} from '../../../../domain/documents/callables';
import {useServices} from '../../../../src/context/ServicesContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {hashOfPdf} from '../readPdf';

/** Uploads a file once, so that publishing again after a lost reply is the very same request. */
export function usePdfUpload(): (file: File) => Promise<UploadedPdf> {
  const {media} = useServices();
  const call = useCall();
  const last = useRef<{file: File; uploaded: UploadedPdf}>(null);

  return async file => {
    if (last.current?.file === file) return last.current.uploaded;
    if (!media) throw new Refusal('common:errors.noMediaStore');
    const contentHash = await hashOfPdf(file);
    const {fileId} = await call(reserveDocumentFile, {});
    const uri = URL.createObjectURL(file);
    const remotePath = await media.put(fileId, uri).finally(() => URL.revokeObjectURL(uri));
    last.current = {file, uploaded: {fileId, remotePath, contentHash}};
    return last.current.uploaded;
  };
}
