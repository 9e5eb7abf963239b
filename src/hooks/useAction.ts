import {useCallback, useRef, useState} from 'react';
import {Refusal} from '../../domain/core/refusal';
import {useFeedback} from '../context/FeedbackContext';
import {useServices} from '../context/ServicesContext';
import {useErrorText} from './useWording';

/** Words a failure, and reports it if it is a fault rather than a refusal. */
function useFailureText(): (error: unknown) => string {
  const {report} = useServices();
  const errorText = useErrorText();
  return useCallback(
    error => {
      if (!(error instanceof Refusal)) report(error);
      return errorText(error);
    },
    [report, errorText],
  );
}

export function useShowError(): (error: unknown) => void {
  const {toast} = useFeedback();
  const failureText = useFailureText();
  return useCallback(error => toast(failureText(error), 'danger'), [toast, failureText]);
}

export interface UserAction<Args extends unknown[]> {
  /** Never rejects. A second tap while it runs does nothing. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** The last failure's text. */
  error: string | undefined;
}

/** Something a person asked for. A failure shows as a toast, or with `inline`, where the form puts it. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  {inline = false}: {inline?: boolean} = {},
): UserAction<Args> {
  const {toast} = useFeedback();
  const failureText = useFailureText();
  const [{busy, error}, setState] = useState<{busy: boolean; error?: string}>({busy: false});
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({busy: true});
    try {
      await work(...args);
      setState({busy: false});
    } catch (failure) {
      const text = failureText(failure);
      setState({busy: false, error: text});
      if (!inline) toast(text, 'danger');
    } finally {
      running.current = false;
    }
  }

  return {run, busy, error};
}
