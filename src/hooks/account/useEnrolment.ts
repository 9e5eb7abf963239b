import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../context/ServicesContext';
import {startEnrolment, type Enrolment} from '../../services/account/enrolment';

/** One secret for as long as the screen is open, so that a scanned code stays valid. */
export function useEnrolment(uid: string): UseQueryResult<Enrolment> {
  const services = useServices();
  return useQuery({
    queryKey: [`${uid}/-/enrolment`],
    queryFn: () => startEnrolment(services),
    staleTime: Infinity,
    gcTime: 0,
  });
}
