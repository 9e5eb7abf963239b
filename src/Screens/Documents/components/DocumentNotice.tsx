import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Group, Sheet, Text, useOverlayTurn} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useSignOut} from '../../../hooks/account/useSignOut';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useJustOpened} from '../hooks/useJustOpened';
import {useMyDocuments} from '../hooks/useMyDocuments';
import DocumentRow from './DocumentRow';

/** More would push the buttons off a small screen. */
const LISTED = 3;

const DocumentNotice = (): ReactNode => {
  const {t} = useTranslation(['documents', 'access']);
  const {org} = useCompany();
  const navigate = useNavigate();
  const signOut = useSignOut();
  const [justOpened, putOff] = useJustOpened();
  const waiting = useMyDocuments().data?.waiting ?? [];
  const [first, second] = waiting;
  const shown = useOverlayTurn(justOpened && first !== undefined);
  if (!shown || !first) return null;

  const count = waiting.length;
  return (
    <Sheet title={t('notice.title', {count})} onClose={putOff}>
      <Text color="secondary">{t('notice.message', {count, company: org.name})}</Text>
      <Group>
        {waiting.slice(0, LISTED).map(document => (
          <DocumentRow key={document.id} document={document} shelf="waiting" />
        ))}
      </Group>
      {count > LISTED && (
        <Text variant="secondary" center>
          {t('notice.more', {more: count - LISTED})}
        </Text>
      )}
      <ButtonRow>
        <Button look="quiet" grow={2} label={t('notice.later')} onPress={putOff} />
        <Button
          grow={3}
          label={t('notice.read')}
          onPress={() =>
            second ? navigate.to('Documents') : navigate.to('Document', {documentId: first.id})
          }
        />
      </ButtonRow>
      <Button
        look="link"
        icon="log-out-outline"
        label={t('access:signOut.label')}
        onPress={signOut}
      />
    </Sheet>
  );
};

export default DocumentNotice;
