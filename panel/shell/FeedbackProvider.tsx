import {Button, Group, Text} from '@mantine/core';
import {Notifications, notifications} from '@mantine/notifications';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAlert, IoCheckmark, IoInformation} from 'react-icons/io5';
import type {Tone} from '../../src/constant/colors';
import {FeedbackContext, type Feedback} from '../../src/context/FeedbackContext';
import {Dialog} from '../components';

type Question = Parameters<Feedback['confirm']>[0] & {answer(agreed: boolean): void};

const TOAST_ICONS: Partial<Record<Tone, ReactNode>> = {
  success: <IoCheckmark />,
  danger: <IoAlert />,
};

const QuestionDialog = ({answer, ...words}: Question): ReactNode => {
  const {t} = useTranslation();
  return (
    <Dialog title={words.title} onClose={() => answer(false)}>
      <Text size="sm">{words.message}</Text>
      <Group justify="flex-end" gap="sm" mt="lg">
        <Button data-autofocus variant="default" onClick={() => answer(false)}>
          {words.cancelLabel ?? t('cancel')}
        </Button>
        <Button color={words.destructive ? 'danger' : undefined} onClick={() => answer(true)}>
          {words.confirmLabel}
        </Button>
      </Group>
    </Dialog>
  );
};

const FeedbackProvider = ({children}: {children: ReactNode}): ReactNode => {
  const [[question], setQuestions] = useState<Question[]>([]);
  const feedback = useMemo(
    (): Feedback => ({
      toast: (message, tone = 'success') =>
        void notifications.show({
          message,
          color: tone,
          icon: TOAST_ICONS[tone] ?? <IoInformation />,
          withBorder: true,
          withCloseButton: false,
          autoClose: tone === 'danger' ? 8000 : 4000,
        }),
      confirm: words =>
        new Promise(resolve => {
          function answer(agreed: boolean): void {
            setQuestions(waiting => waiting.filter(each => each.answer !== answer));
            resolve(agreed);
          }
          setQuestions(waiting => [...waiting, {...words, answer}]);
        }),
    }),
    [],
  );
  return (
    <FeedbackContext value={feedback}>
      <Notifications position="top-center" />
      {children}
      {question && <QuestionDialog {...question} />}
    </FeedbackContext>
  );
};

export default FeedbackProvider;
