import {onIdTokenChanged, signOut, type Auth, type User} from 'firebase/auth';
import {z} from 'zod';
import type {Claims} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import type {KeyValueStore} from '../../device/ports/keyValueStore';
import {Observable} from '../../lib/observable';
import {readJson} from '../data/storedJson';
import type {Prompt} from './prompt';

const WHO_KEY = 'who';
/** Stands for the user until Auth has signed them out too, which a dead link can hold up. */
const LEAVING = 'leaving';

const whoSchema = z.object({uid: z.string(), email: z.string(), factorId: z.string().nullable()});

export interface SignedIn extends z.infer<typeof whoSchema> {
  phase: 'signedIn';
  /** `restoring` until Auth has answered, and `expired` if it has no user: the cache is all there is. */
  standing: 'restoring' | 'live' | 'expired';
  /** The token's grants by company, once known. */
  claimed: Claims['orgs'];
}

export type SessionState = {phase: 'starting'} | {phase: 'signedOut'} | SignedIn;

/** The user whose requests the server would take now. */
export const liveUid = (state: SessionState): string | null =>
  state.phase === 'signedIn' && state.standing === 'live' ? state.uid : null;

/** Who is signed in. It answers from disk first, since Auth can take a minute on a dead link. */
export class Session {
  readonly state = new Observable<SessionState>({phase: 'starting'});
  /** Apart from `state`, so that a sign-in that fails or is given up leaves the cached session alone. */
  readonly prompt = new Observable<Prompt | null>(null);
  /** Earned by a recovery code, and never written to disk. */
  readonly ticket = new Observable<string | undefined>(undefined);
  private leaving = false;

  constructor(
    readonly auth: Auth,
    readonly storage: KeyValueStore,
    private readonly report: (error: unknown) => void,
  ) {}

  start(): () => void {
    const restored = this.restore().catch(this.report);
    return onIdTokenChanged(
      this.auth,
      () => void restored.then(() => this.follow()).catch(this.report),
    );
  }

  get user(): User {
    if (!this.auth.currentUser) throw new Refusal('common:errors.signedOut');
    return this.auth.currentUser;
  }

  async refreshToken(): Promise<void> {
    await this.user.getIdToken(true);
  }

  /** Ends the prompt only once `state` has the new user, so the last one's screens never show. */
  async finishSignIn(): Promise<void> {
    await this.follow();
    this.prompt.set(null);
  }

  async signOut(): Promise<void> {
    this.leaving = true;
    await this.storage.setItem(WHO_KEY, JSON.stringify(LEAVING)).catch(this.report);
    this.state.set({phase: 'signedOut'});
    this.prompt.set(null);
    this.ticket.set(undefined);
    await signOut(this.auth).finally(() => (this.leaving = false));
    await this.storage.removeItem(WHO_KEY);
  }

  private async restore(): Promise<void> {
    const who = await readJson(this.storage, WHO_KEY, whoSchema.or(z.literal(LEAVING)));
    if (who === LEAVING) await this.signOut();
    else if (who) {
      this.state.set({...who, phase: 'signedIn', standing: 'restoring', claimed: undefined});
    }
  }

  private async follow(): Promise<void> {
    const user = this.auth.currentUser;
    const before = this.state.get();
    if (!user) {
      if (before.phase === 'signedIn') this.state.set({...before, standing: 'expired'});
      if (before.phase === 'starting') this.state.set({phase: 'signedOut'});
      return;
    }
    // An old token can't be refreshed offline; what was saved stands until it can.
    const claims = await user.getIdTokenResult().then(
      token => token.claims as Claims,
      () => undefined,
    );
    if (this.leaving || this.auth.currentUser !== user) return;
    const savedFactor =
      before.phase === 'signedIn' && before.uid === user.uid ? before.factorId : null;
    const who = {
      uid: user.uid,
      email: user.email ?? '',
      factorId: claims ? (claims.firebase?.second_factor_identifier ?? null) : savedFactor,
    };
    this.state.set({
      ...who,
      phase: 'signedIn',
      standing: 'live',
      claimed: claims && (claims.orgs ?? {}),
    });
    await this.storage.setItem(WHO_KEY, JSON.stringify(who)).catch(this.report);
  }
}
