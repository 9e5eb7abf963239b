import {multiFactor, TotpMultiFactorGenerator} from 'firebase/auth';
import {pinFactor} from '../../../domain/access/callables';
import type {Services} from '../createServices';
import {rethrowWorded} from './authErrors';

export interface Enrolment {
  setupKey: string;
  /** The `otpauth://` address that an authenticator app takes. */
  link: string;
  finish(code: string): Promise<void>;
}

export async function startEnrolment({session, call}: Services): Promise<Enrolment> {
  const factors = multiFactor(session.user);
  const secret = await factors
    .getSession()
    .then(TotpMultiFactorGenerator.generateSecret)
    .catch(rethrowWorded);
  let enrolled = false;
  return {
    setupKey: secret.secretKey,
    link: secret.generateQrCodeUrl(session.user.email ?? '', 'Vanward'),
    async finish(code) {
      if (!enrolled) {
        await factors
          .enroll(TotpMultiFactorGenerator.assertionForEnrollment(secret, code), 'Authenticator')
          .catch(rethrowWorded);
        enrolled = true;
      }
      await call(pinFactor, {});
    },
  };
}
