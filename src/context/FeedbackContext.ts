import {requiredContext} from './requiredContext';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type ToastTone = 'success' | 'accent' | 'danger';

/** The phone and the panel each draw these their own way. */
export interface Feedback {
  toast(message: string, tone?: ToastTone): void;
  confirm(question: Question): Promise<boolean>;
}

export const [FeedbackContext, useFeedback] = requiredContext<Feedback>('Feedback');
