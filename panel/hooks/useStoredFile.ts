import {useCompany} from '../../src/context/CompanyContext';
import {useServices} from '../../src/context/ServicesContext';
import {useFetched, type Fetched} from '../../src/hooks/data/useFetched';
import {downloadFile} from '../../src/services/files/openFile';

/** A file from the media store, as an address in this tab. */
export function useStoredFile(id: string): Fetched<string> {
  const services = useServices();
  const {org} = useCompany();
  return useFetched(`file/${id}`, () => downloadFile(services, org.id, id));
}
