import {useEffect, useEffectEvent} from 'react';
import {isRefusal} from '../../../domain/core/refusal';
import {files, type FileRef} from '../../../domain/files/records';
import {useCompany} from '../../context/CompanyContext';
import {usePhoneServices} from '../../context/ServicesContext';
import {openFile} from '../../services/files/openFile';
import {useFetched, type Fetched} from '../data/useFetched';
import {useRecord} from '../data/useRecord';

/** A file's URI on this phone. One that is still uploading elsewhere appears when it lands. */
export function useFile(file: FileRef): Fetched<string> {
  const services = usePhoneServices();
  const {scope} = useCompany();
  const opened = useFetched(`file/${file.id}`, () => openFile(services, scope, file));
  const awaited = isRefusal(opened.error, 'common:errors.fileOnItsWay');
  const landed = Boolean(useRecord(files, awaited ? file.id : null).data?.remotePath);
  const retry = useEffectEvent(opened.retry);
  useEffect(() => {
    if (landed) retry();
  }, [landed]);
  return opened;
}
