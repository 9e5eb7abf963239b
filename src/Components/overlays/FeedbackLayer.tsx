import {useEffect, type ReactNode} from 'react';
import {requiredContext} from '../../context/requiredContext';
import {useObserved} from '../../hooks/useObserved';
import {Observable} from '../../lib/observable';
import Dialog, {type DialogProps} from './Dialog';
import Toast, {type ToastProps} from './Toast';

const TOAST_MILLIS = {success: 3000, accent: 4000, danger: 6000};

interface FeedbackState {
  toast: Observable<ToastProps | null>;
  dialog: Observable<DialogProps | null>;
  depths: Observable<number[]>;
}

export const createFeedbackState = (): FeedbackState => ({
  toast: new Observable<ToastProps | null>(null),
  dialog: new Observable<DialogProps | null>(null),
  depths: new Observable<number[]>([]),
});

export const [FeedbackStateContext, useFeedbackState] =
  requiredContext<FeedbackState>('FeedbackState');

/** A native modal covers all that is outside it, so the topmost layer shows the toast and dialog. */
const FeedbackLayer = ({depth}: {depth: number}): ReactNode => {
  const state = useFeedbackState();
  const toast = useObserved(state.toast);
  const dialog = useObserved(state.dialog);
  const topmost = Math.max(...useObserved(state.depths)) === depth;

  useEffect(() => {
    state.depths.set([...state.depths.get(), depth]);
    return () => state.depths.set(state.depths.get().filter(other => other !== depth));
  }, [state, depth]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => state.toast.set(null), TOAST_MILLIS[toast.tone]);
    return () => clearTimeout(timer);
  }, [state, toast]);

  return (
    topmost && (
      <>
        {toast && <Toast {...toast} />}
        {dialog && <Dialog {...dialog} />}
      </>
    )
  );
};

export default FeedbackLayer;
