/* Signing out with biometrics on moves the stored session behind the phone's fingerprint or face. */
import {deleteApp, initializeApp} from 'firebase/app';
import {initializeAuth, updateCurrentUser} from 'firebase/auth';
import {Refusal} from '../../../domain/core/refusal';
import type {BiometricPrompt, Biometrics} from '../../device/ports/biometrics';
import type {SecretStore} from '../../device/ports/keyValueStore';
import type {Services} from '../createServices';
import {needsSignIn, rethrowWorded} from './authErrors';

interface Keychain {
  secrets: SecretStore;
  biometrics: Biometrics;
}

const storedSessionKey = ({backend}: Services, appName: string): string =>
  `firebase:authUser:${backend.options.apiKey}:${appName}`;

export async function lockSession(
  services: Services,
  {secrets, biometrics}: Keychain,
  prompt: BiometricPrompt,
): Promise<void> {
  const stored = await secrets.getItem(storedSessionKey(services, services.firebase.app.name));
  if (stored) await biometrics.lock(stored, prompt);
}

/** Auth reads a stored session only as it starts, so a second instance starts, checks it and hands it over. */
async function resume(services: Services, secrets: SecretStore, stored: string): Promise<void> {
  const {backend, session, firebase} = services;
  const appName = `${firebase.app.name}-unlock`;
  const key = storedSessionKey(services, appName);
  await secrets.setItem(key, stored);
  const app = initializeApp(backend.options, appName);
  try {
    const auth = initializeAuth(app, {persistence: backend.persistence});
    backend.prepareAuth?.(auth);
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) throw new Refusal('common:errors.signedOut');
    await user.getIdToken(true).catch(rethrowWorded);
    await updateCurrentUser(session.auth, user);
  } finally {
    await deleteApp(app);
    await secrets.removeItem(key);
  }
}

/** `gone` if the session has expired meanwhile, or the phone's fingerprints or face have changed. */
export async function unlockSession(
  services: Services,
  {secrets, biometrics}: Keychain,
  prompt: BiometricPrompt,
): Promise<'unlocked' | 'cancelled' | 'gone'> {
  if (!services.connection.online.get()) throw new Refusal('access:errors.offline');
  const answer = await biometrics.unlock(prompt);
  if (typeof answer === 'string') return answer;
  try {
    await resume(services, secrets, answer.secret);
  } catch (error) {
    if (needsSignIn(error)) return 'gone';
    throw error;
  }
  await services.session.finishSignIn();
  return 'unlocked';
}
