import {envelopeSchema} from '../../domain/core/callable';
import {Refusal} from '../../domain/core/refusal';
import {areas} from './areas';
import type {Caller} from './core/authorize';
import type {Server} from './core/server';

export const handlers = areas.flatMap(area => area.handlers ?? []);
export const reactions = areas.flatMap(area => area.reactions ?? []);
export const jobs = areas.flatMap(area => area.jobs ?? []);

export async function serveCall(
  server: Server,
  data: unknown,
  caller: Caller | undefined,
): Promise<unknown> {
  const envelope = envelopeSchema.safeParse(data).data;
  const handler = handlers.find(({callable}) => callable.name === envelope?.name);
  if (!envelope || !handler) throw new Refusal('common:errors.invalid');
  return handler.run(server, envelope, caller);
}

export async function serveArrival(
  server: Server,
  snapshot: FirebaseFirestore.DocumentSnapshot,
): Promise<void> {
  for (const reaction of reactions) {
    if (reaction.collection.name === snapshot.ref.parent.id) await reaction.run(server, snapshot);
  }
}
