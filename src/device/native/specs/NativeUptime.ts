import {TurboModuleRegistry, type TurboModule} from 'react-native';

// `performance.now()` won't do: on Android it stands still while the phone sleeps.
export interface Spec extends TurboModule {
  millis(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Uptime');
