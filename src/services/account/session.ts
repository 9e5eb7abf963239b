import {
  onIdTokenChanged,
  signOut,
  type Auth,
  type MultiFactorResolver,
  type User,
} from 'firebase/auth';
import {z} from 'zod';
import type {Claims} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import type {KeyValueStore} from '../../device/ports/keyValueStore';
import {Observable} from '../../lib/observable';
import {readJson} from '../data/storedJson';

const WHO_KEY = 'who';

const whoSchema = z.object({uid: z.string(), email: z.string(), factorId: z.string().nullable()});

export interface SignedIn extends z.infer<typeof whoSchema> {
  phase: 'signedIn';
  /** `restoring` until Auth has answered, and `expired` if it has no user: the cache is all there is. */
  standing: 'restoring' | 'live' | 'expired';
  /** The token's grants by company, once known. */
  claimed: Claims['orgs'];
}

export type SessionState =
  | {phase: 'starting'}
  | {phase: 'signedOut'}
  | {phase: 'challenged'; email: string; resolver: MultiFactorResolver}
  | SignedIn;

/** The user whose requests the server would take now. */
export const liveUid = (state: SessionState): string | null =>
  state.phase === 'signedIn' && state.standing === 'live' ? state.uid : null;

/** Who is signed in. It answers from disk first, since Auth can take a minute on a dead link. */
export class Session {
  readonly state = new Observable<SessionState>({phase: 'starting'});

  constructor(
    readonly auth: Auth,
    private readonly storage: KeyValueStore,
    private readonly report: (error: unknown) => void,
  ) {}

  start(): () => void {
    const restored = this.restore().catch(this.report);
    return onIdTokenChanged(
      this.auth,
      user => void restored.then(() => this.follow(user)).catch(this.report),
    );
  }

  get user(): User {
    if (!this.auth.currentUser) throw new Refusal('common:errors.signedOut');
    return this.auth.currentUser;
  }

  async refreshToken(): Promise<void> {
    await this.user.getIdToken(true);
  }

  async signOut(): Promise<void> {
    await this.storage.removeItem(WHO_KEY);
    this.state.set({phase: 'signedOut'});
    await signOut(this.auth);
  }

  private async restore(): Promise<void> {
    const who = await readJson(this.storage, WHO_KEY, whoSchema);
    if (who) this.state.set({...who, phase: 'signedIn', standing: 'restoring', claimed: undefined});
  }

  private async follow(user: User | null): Promise<void> {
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
    if (this.auth.currentUser !== user) return;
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
    await this.storage.setItem(WHO_KEY, JSON.stringify(who));
  }
}
