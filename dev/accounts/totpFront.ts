/*
 * The Auth emulator has no TOTP. This front speaks it to the real SDK, checks real RFC 6238 codes,
 * and keeps each factor in the emulator as a phone factor. Everything else passes through.
 */
import {json, Router} from 'express';
import type {TOTP} from 'otpauth';
import {HOUR} from '../../domain/core/time';
import {PROJECT_ID} from '../project';
import {originOf} from '../stack/ports';
import {newFactorNumber, totpFor} from './totp';

const MFA = '/identitytoolkit.googleapis.com/v2/accounts/';

/** The setup keys that are waiting for their first code, by session. */
export const enrolments = new Map<string, TOTP>();

class AuthFailure extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super('Auth refused');
  }
}

async function askEmulator<Answer>(path: string, body?: object, method = 'POST'): Promise<Answer> {
  const response = await fetch(originOf('auth') + path, {
    method,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  const answer: unknown = await response.json();
  if (!response.ok) throw new AuthFailure(response.status, answer);
  return answer as Answer;
}

const askMfa = <Answer>(step: string, body: object): Promise<Answer> =>
  askEmulator(`${MFA}${step}?key=local`, body);

type PhoneSession = {sessionInfo: string};

/** Trades a right TOTP code for the text-message code that the emulator expects. */
async function phoneProof({sessionInfo}: PhoneSession, token: string): Promise<object> {
  const {verificationCodes} = await askEmulator<{
    verificationCodes: (PhoneSession & {phoneNumber: string; code: string})[];
  }>(`/emulator/v1/projects/${PROJECT_ID}/verificationCodes`, undefined, 'GET');
  const sent = verificationCodes.find(each => each.sessionInfo === sessionInfo);
  if (!sent || totpFor(sent.phoneNumber).validate({token, window: 1}) === null) {
    throw new AuthFailure(400, {error: {code: 400, message: 'INVALID_CODE'}});
  }
  return {phoneVerificationInfo: {sessionInfo, code: sent.code}};
}

interface MfaRequest {
  idToken: string;
  displayName?: string;
  mfaPendingCredential: string;
  mfaEnrollmentId: string;
  totpVerificationInfo: PhoneSession & {verificationCode: string};
}

const STEPS: Record<string, (request: MfaRequest) => Promise<unknown>> = {
  async 'mfaEnrollment:start'({idToken}) {
    const phoneNumber = newFactorNumber();
    const {phoneSessionInfo} = await askMfa<{phoneSessionInfo: PhoneSession}>(
      'mfaEnrollment:start',
      {idToken, phoneEnrollmentInfo: {phoneNumber}},
    );
    const totp = totpFor(phoneNumber);
    enrolments.set(phoneSessionInfo.sessionInfo, totp);
    return {
      totpSessionInfo: {
        ...phoneSessionInfo,
        sharedSecretKey: totp.secret.base32,
        verificationCodeLength: totp.digits,
        hashingAlgorithm: totp.algorithm,
        periodSec: totp.period,
        finalizeEnrollmentTime: new Date(Date.now() + HOUR).toISOString(),
      },
    };
  },
  async 'mfaEnrollment:finalize'({idToken, displayName, totpVerificationInfo: info}) {
    const proof = await phoneProof(info, info.verificationCode);
    enrolments.delete(info.sessionInfo);
    return askMfa('mfaEnrollment:finalize', {idToken, displayName, ...proof});
  },
  async 'mfaSignIn:finalize'({mfaPendingCredential, mfaEnrollmentId, totpVerificationInfo: info}) {
    const {phoneResponseInfo} = await askMfa<{phoneResponseInfo: PhoneSession}>('mfaSignIn:start', {
      mfaPendingCredential,
      mfaEnrollmentId,
    });
    return askMfa('mfaSignIn:finalize', {
      mfaPendingCredential,
      ...(await phoneProof(phoneResponseInfo, info.verificationCode)),
    });
  },
};

const asTotpFactors = (key: string, value: unknown): unknown =>
  key === 'mfaInfo' && Array.isArray(value)
    ? value.map(({phoneInfo, unobfuscatedPhoneInfo, ...factor}) => ({...factor, totpInfo: {}}))
    : value;

export const totpFront = (): Router =>
  Router().all(/^\/identitytoolkit\.googleapis\.com\//, json(), async (request, response) => {
    const step = STEPS[request.path.slice(MFA.length)];
    try {
      const answer = await (step
        ? step(request.body)
        : askEmulator(request.originalUrl, request.body, request.method));
      response.type('json').send(JSON.stringify(answer, asTotpFactors));
    } catch (error) {
      if (!(error instanceof AuthFailure)) throw error;
      response.status(error.status).json(error.body);
    }
  });
