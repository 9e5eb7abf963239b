import {EMULATOR_LOG, startEmulators} from './stack/emulators';
import {runCommand, untilInterrupted} from './stack/lifecycle';

runCommand(async onExit => {
  await startEmulators(onExit);
  console.log(`The emulators are ready, and test runs will use them. Logs: ${EMULATOR_LOG}.`);
  return untilInterrupted();
});
