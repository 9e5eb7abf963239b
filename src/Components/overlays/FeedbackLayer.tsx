import {useEffect, useId, type ReactNode} from 'react';
import {requiredContext} from '../../context/requiredContext';
import {useObserved} from '../../hooks/useObserved';
import {Observable} from '../../lib/observable';
import Dialog, {type DialogProps} from './Dialog';
import Toast, {type ToastProps} from './Toast';

const TOAST_MILLIS = {success: 3000, accent: 4000, danger: 6000};

interface Layer {
  id: string;
  /** How many overlays it is inside. The app's own layer is at 0. */
  depth: number;
}

interface FeedbackState {
  toast: Observable<ToastProps | null>;
  dialog: Observable<DialogProps | null>;
  /** From the bottom to the top. */
  layers: Observable<Layer[]>;
}

export const createFeedbackState = (): FeedbackState => ({
  toast: new Observable<ToastProps | null>(null),
  dialog: new Observable<DialogProps | null>(null),
  layers: new Observable<Layer[]>([]),
});

export const [FeedbackStateContext, useFeedbackState] =
  requiredContext<FeedbackState>('FeedbackState');

/** A native modal covers all that is outside it, so the topmost layer shows the toast and dialog. */
const FeedbackLayer = ({depth}: {depth: number}): ReactNode => {
  const state = useFeedbackState();
  const toast = useObserved(state.toast);
  const dialog = useObserved(state.dialog);
  const id = useId();
  const topmost = useObserved(state.layers).at(-1)?.id === id;

  useEffect(() => {
    state.layers.set([...state.layers.get(), {id, depth}].sort((a, b) => a.depth - b.depth));
    return () => state.layers.set(state.layers.get().filter(layer => layer.id !== id));
  }, [state, id, depth]);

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
