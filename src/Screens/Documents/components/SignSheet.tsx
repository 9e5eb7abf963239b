import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Refusal} from '../../../../domain/core/refusal';
import type {CompanyDocument} from '../../../../domain/documents/records';
import {isSignature, svgOf, type Stroke} from '../../../../domain/documents/signature';
import {Button, ButtonRow, Sheet, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useReceipts} from '../../../hooks/outbox/useReceipts';
import {useAction} from '../../../hooks/useAction';
import {useConfirmDiscard} from '../../../hooks/useConfirmDiscard';
import {subjectOf} from '../hooks/useMyDocuments';
import SignaturePad from './SignaturePad';

const SignSheet = ({
  document,
  onClose,
}: {
  document: CompanyDocument;
  onClose(): void;
}): ReactNode => {
  const {t} = useTranslation('documents');
  const {me} = useCompany();
  const {localFiles} = usePhoneServices();
  const {acknowledge} = useReceipts();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  // A failure shows as a toast: a banner would move the pad from under the finger.
  const sign = useAction(async () => {
    if (!isSignature(strokes)) throw new Refusal('documents:errors.emptyPad');
    await acknowledge(subjectOf(document), await localFiles.keepDrawing(svgOf(strokes)));
    onClose();
  });
  const leave = useConfirmDiscard(isSignature(strokes), onClose);
  return (
    <Sheet title={t('sign.title')} onClose={leave} holdsInput>
      <Text color="secondary">
        {t('sign.statement', {
          name: me.displayName,
          title: document.title,
          version: document.version,
        })}
      </Text>
      <SignaturePad strokes={strokes} onChange={setStrokes} />
      <ButtonRow>
        <Button look="quiet" grow={2} label={t('sign.clear')} onPress={() => setStrokes([])} />
        <Button grow={3} label={t('sign.submit')} busy={sign.busy} onPress={sign.run} />
      </ButtonRow>
    </Sheet>
  );
};

export default SignSheet;
