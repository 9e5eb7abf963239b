import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded, Screen} from '../../Components';
import {useEdition} from '../../hooks/documents/useDocuments';
import type {ScreenProps} from '../../Navigations/area';
import EditionView from './components/EditionView';

const EditionScreen = ({route}: ScreenProps<'DocumentEdition'>): ReactNode => {
  const {documentId, version} = route.params;
  const {t} = useTranslation('documents');
  return (
    <Screen title={t('version', {version})} scroll={false} muted>
      <Loaded source={useEdition(documentId, version)}>
        {edition => edition && <EditionView edition={edition} />}
      </Loaded>
    </Screen>
  );
};

export default EditionScreen;
