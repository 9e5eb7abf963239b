import {Refusal} from '../../../domain/core/refusal';
import {postSafetyAlert, weatherAlerts, withdrawSafetyAlert} from '../../../domain/weather/alerts';
import {handle} from '../core/handlers';
import {shiftsAhead} from './shiftsAhead';

export const safetyAlertHandlers = [
  handle(postSafetyAlert, async ({change, server, actor, org, today, input}) => {
    const {severity, summary} = input;
    const source = actor.displayName;
    change.set(weatherAlerts, {...input, id: change.newId(), date: today, source, outlook: null});
    change.audit(actor, 'weather:audit.posted', {summary});
    if (severity === 'info') return;
    const working = await shiftsAhead(change, today, org.timezone, server.now());
    change.notify({
      to: working.map(shift => shift.memberId).filter(id => id !== actor.id),
      topic: 'weather',
      kind: 'weather:notices.safety',
      params: {name: source, summary},
      target: {screen: 'Today'},
    });
  }),

  handle(withdrawSafetyAlert, async ({change, actor, input}) => {
    const {id, summary, outlook} = await change.require(weatherAlerts, input.id);
    if (outlook) throw new Refusal('weather:errors.forecastStays');
    change.remove(weatherAlerts, id);
    change.audit(actor, 'weather:audit.withdrawn', {summary});
  }),
];
