import type {MultiFactorResolver} from 'firebase/auth';

export interface Challenge {
  step: 'code';
  email: string;
  resolver: MultiFactorResolver;
  /** Missing after a sign-in by link. */
  password?: string;
}

/** A step that is one plain form. */
export type FormPrompt =
  | {step: 'email'; email?: string}
  | {step: 'password' | 'linkSent' | 'resetSent'; email: string}
  | {step: 'confirmEmail'; email?: string; link: string}
  | {step: 'newPassword'; email: string; resetCode: string}
  | {step: 'recover'; email: string; from?: Challenge};

/** What the sign-in screens ask for. The phone and the panel each draw it their own way. */
export type Prompt =
  FormPrompt | Challenge | {step: 'enrol'} | {step: 'saveCodes'; issue(): Promise<string[]>};

/** The first step has nothing behind it, and recovery codes are left only by saying they are saved. */
export const canGoBack = (prompt: Prompt | null, signedIn: boolean): boolean =>
  prompt !== null && prompt.step !== 'saveCodes' && (signedIn || prompt.step !== 'email');
