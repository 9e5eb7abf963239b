import {PASSWORD} from './project';
import {seedSample} from './sample/seedSample';
import {EMULATOR_LOG, startEmulators} from './stack/emulators';
import {runCommand, untilInterrupted} from './stack/lifecycle';
import {originOf, ports} from './stack/ports';
import {requireFreePorts} from './stack/prerequisites';
import {livePages, startWeb} from './stack/web';

runCommand(async onExit => {
  await requireFreePorts([ports.phone, ports.panel]);
  await Promise.all([startEmulators(onExit), startWeb(onExit, livePages)]);
  console.log('The emulators are up. Filling the sample company…');
  const {owner, driver} = await seedSample();
  console.log(`
Vanward is ready

  Phone app   ${originOf('phone')}
  Web panel   ${originOf('panel')}

  Driver      ${driver.email}
  Owner       ${owner.email}
  Password    ${PASSWORD}

The phone page lists every account with its two-factor code. Logs: ${EMULATOR_LOG}. Ctrl-C stops.`);
  return untilInterrupted();
});
