export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** One secret behind fingerprint or face. */
export interface Biometrics {
  sensor(): Promise<'face' | 'fingerprint' | null>;
  /** False if the user cancels or isn't recognised. */
  confirm(prompt: BiometricPrompt): Promise<boolean>;
  lock(secret: string, prompt: BiometricPrompt): Promise<void>;
  /** `gone` if nothing is locked, or the enrolled fingerprints or face changed since. */
  unlock(prompt: BiometricPrompt): Promise<{secret: string} | 'cancelled' | 'gone'>;
  erase(): Promise<void>;
}
