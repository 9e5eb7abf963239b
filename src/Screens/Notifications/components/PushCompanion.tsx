import {useIncomingPushes} from '../hooks/useIncomingPushes';
import {usePushRegistration} from '../hooks/usePushRegistration';

const PushCompanion = (): null => {
  usePushRegistration();
  useIncomingPushes();
  return null;
};

export default PushCompanion;
