import {Text} from '@mantine/core';
import {modals, ModalsProvider} from '@mantine/modals';
import {notifications, Notifications} from '@mantine/notifications';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FeedbackContext, type Feedback} from '../../src/context/FeedbackContext';

/** Above Mantine's own modals, since a form inside one may ask a question. */
const QUESTION_LAYER = 250;

const FeedbackProvider = ({children}: {children: ReactNode}): ReactNode => {
  const {t} = useTranslation();
  const feedback = useMemo(
    (): Feedback => ({
      toast: (message, tone = 'success') =>
        void notifications.show({
          message,
          color: tone,
          withBorder: true,
          withCloseButton: false,
          autoClose: tone === 'danger' ? 8000 : 4000,
        }),
      confirm: ({title, message, confirmLabel, cancelLabel, destructive}) =>
        new Promise(resolve =>
          modals.openConfirmModal({
            title,
            zIndex: QUESTION_LAYER,
            children: <Text size="sm">{message}</Text>,
            labels: {confirm: confirmLabel, cancel: cancelLabel ?? t('cancel')},
            confirmProps: {color: destructive ? 'danger' : undefined},
            onConfirm: () => resolve(true),
            onClose: () => resolve(false),
          }),
        ),
    }),
    [t],
  );
  return (
    <FeedbackContext value={feedback}>
      <Notifications position="bottom-center" />
      <ModalsProvider>{children}</ModalsProvider>
    </FeedbackContext>
  );
};

export default FeedbackProvider;
