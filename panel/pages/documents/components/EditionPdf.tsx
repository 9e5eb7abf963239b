import {Alert, Button, Skeleton} from '@mantine/core';
import {lazy, Suspense, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import type {Edition} from '../../../../domain/documents/records';
import {useErrorText} from '../../../../src/hooks/useWording';
import {useStoredFile} from '../../../hooks/useStoredFile';
import {saveFile} from '../../../lib/saveFile';

const PdfPages = lazy(() => import('../../../components/PdfPages'));

interface Props {
  edition: Edition;
  fileId: string;
  mostPages?: number;
  /** The pages are drawn, or can't be. */
  onSettled?(): void;
}

const EditionPdf = ({
  edition: {title, version},
  fileId,
  mostPages,
  onSettled,
}: Props): ReactNode => {
  const {t} = useTranslation('documents');
  const errorText = useErrorText();
  const {data: uri, error} = useStoredFile(fileId);
  const [unreadable, setUnreadable] = useState(false);
  const waiting = <Skeleton height={240} />;
  if (!uri) return error ? <Alert color="caution">{errorText(error)}</Alert> : waiting;
  return (
    <>
      <Button
        variant="default"
        className="no-print"
        leftSection={<IoDownloadOutline aria-hidden />}
        onClick={() => saveFile(`${title} v${version}.pdf`, uri)}>
        {t('panel.download')}
      </Button>
      {unreadable && <Alert color="caution">{t('panel.pdfNotShown')}</Alert>}
      <Suspense fallback={waiting}>
        <PdfPages
          uri={uri}
          mostPages={mostPages}
          onDrawn={onSettled}
          onError={() => {
            setUnreadable(true);
            onSettled?.();
          }}
        />
      </Suspense>
    </>
  );
};

export default EditionPdf;
