import {useMemo, useState, type ReactNode} from 'react';
import {FeedbackContext, type Feedback} from '../../context/FeedbackContext';
import {useHaptics} from '../../hooks/useHaptics';
import FeedbackLayer, {createFeedbackState, FeedbackStateContext} from './FeedbackLayer';

const FeedbackProvider = ({children}: {children: ReactNode}): ReactNode => {
  const [state] = useState(createFeedbackState);
  const vibrate = useHaptics();
  const feedback = useMemo(
    (): Feedback => ({
      toast(message, tone = 'success') {
        vibrate(tone === 'danger' ? 'error' : 'success');
        state.toast.set({message, tone});
      },
      confirm: question =>
        new Promise(resolve => {
          state.dialog.get()?.onAnswer(false);
          state.dialog.set({
            ...question,
            onAnswer(yes) {
              state.dialog.set(null);
              resolve(yes);
            },
          });
        }),
    }),
    [state, vibrate],
  );
  return (
    <FeedbackStateContext value={state}>
      <FeedbackContext value={feedback}>
        {children}
        <FeedbackLayer depth={0} />
      </FeedbackContext>
    </FeedbackStateContext>
  );
};

export default FeedbackProvider;
