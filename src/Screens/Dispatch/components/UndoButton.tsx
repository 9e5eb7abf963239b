import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {undoCallOut} from '../../../../domain/dispatch/callables';
import type {Shift} from '../../../../domain/schedule/shifts';
import {Button} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCall} from '../../../hooks/data/useCall';
import {useAction} from '../../../hooks/useAction';

interface Props {
  shift: Shift;
  label: string;
  consequence: string;
}

const UndoButton = ({
  shift: {memberId, date, replacedById},
  label,
  consequence,
}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const undo = useAction(async () => {
    const question = {title: t('callOut.undoQuestion'), message: consequence};
    if (!(await confirm({...question, confirmLabel: t('callOut.undo')}))) return;
    await call(undoCallOut, {memberId, date, replacedById});
    toast(t('callOut.undone'));
  });
  return <Button look="quiet" compact grow={1} label={label} busy={undo.busy} onPress={undo.run} />;
};

export default UndoButton;
