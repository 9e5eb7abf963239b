import {Refusal} from '../../../../domain/core/refusal';
import type {PushAddress} from '../../../../domain/notifications/pushData';
import {useDevice} from '../../../context/DeviceContext';
import {useServices} from '../../../context/ServicesContext';
import {Observable} from '../../../lib/observable';
import type {Services} from '../../../services/createServices';
import {PushRegistration} from '../../../services/push/pushRegistration';

const RETRY_AFTER = 30_000;

interface Push {
  /** A tapped push that waits for its company to open. */
  tapped: Observable<PushAddress | null>;
  /** Repeats the work until the server has taken it. Returns a function that gives up. */
  insist(work: (registration: PushRegistration) => Promise<void>): () => void;
}

// One for each running app: it outlives a sign-out and a change of company, which remount its users.
const pushes = new WeakMap<Services, Push>();

export function usePush(): Push {
  const services = useServices();
  const {push: gateway, storage} = useDevice();
  const known = pushes.get(services);
  if (known) return known;

  const registration = gateway && new PushRegistration(gateway, storage, services.call);
  const push: Push = {
    tapped: new Observable<PushAddress | null>(null),
    insist(work) {
      let wanted = true;
      function attempt(): void {
        if (!registration || !wanted) return;
        work(registration).catch(error => {
          if (!(error instanceof Refusal)) services.report(error);
          setTimeout(attempt, RETRY_AFTER);
        });
      }
      attempt();
      return () => void (wanted = false);
    },
  };
  pushes.set(services, push);
  return push;
}
