import {multiFactor, TotpMultiFactorGenerator} from 'firebase/auth';
import {pinFactor} from '../../../domain/access/callables';
import {isRefusal} from '../../../domain/core/refusal';
import type {Services} from '../createServices';
import {rethrowWorded} from './authErrors';

export interface Enrolment {
  setupKey: string;
  /** The `otpauth://` address that an authenticator app takes. */
  link: string;
  finish(code: string): Promise<void>;
}

/** The last step of enrolling: the server pins the factor and hands over the recovery codes. */
export function pinEnrolledFactor({session, call}: Services): void {
  session.prompt.set({
    step: 'saveCodes',
    issue: () =>
      call(pinFactor, {ticket: session.ticket.get()}).catch(error => {
        if (isRefusal(error, 'access:errors.ticketExpired')) session.ticket.set(undefined);
        throw error;
      }),
  });
}

/** Null if an earlier try enrolled a factor and was cut off before it was pinned. */
export async function startEnrolment(services: Services): Promise<Enrolment | null> {
  // The saved account can call for this screen before Auth has restored its user.
  await services.session.auth.authStateReady();
  const {user} = services.session;
  const {signInSecondFactor} = await user.getIdTokenResult().catch(rethrowWorded);
  if (signInSecondFactor) return null;
  const factors = multiFactor(user);
  const secret = await factors
    .getSession()
    .then(TotpMultiFactorGenerator.generateSecret)
    .catch(rethrowWorded);
  return {
    setupKey: secret.secretKey,
    link: secret.generateQrCodeUrl(encodeURIComponent(user.email ?? ''), 'Vanward'),
    async finish(code) {
      await factors
        .enroll(TotpMultiFactorGenerator.assertionForEnrollment(secret, code), 'Authenticator')
        .catch(rethrowWorded);
      pinEnrolledFactor(services);
    },
  };
}

export const inFours = (setupKey: string): string => setupKey.replace(/.{4}(?=.)/g, '$& ');
