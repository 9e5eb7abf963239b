import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {EmptyState, Skeleton} from '../../../Components';
import {useDevice} from '../../../context/DeviceContext';
import {useFile} from '../../../hooks/outbox/useFile';
import {useErrorText} from '../../../hooks/useWording';

const Pdf = ({
  fileId,
  onReadable,
}: {
  fileId: string;
  onReadable?(readable: boolean): void;
}): ReactNode => {
  const {t} = useTranslation(['documents', 'common']);
  const {PdfView, crashes} = useDevice();
  const errorText = useErrorText();
  const {data: uri, status, error, retry} = useFile({id: fileId, type: 'pdf'});
  const [broken, setBroken] = useState(false);

  const readable = uri !== undefined && !broken;
  const tell = useEffectEvent(() => onReadable?.(readable));
  useEffect(() => tell(), [readable]);

  if (readable) {
    return (
      <PdfView
        uri={uri}
        onError={fault => {
          crashes.report(fault);
          setBroken(true);
        }}
      />
    );
  }
  if (status === 'loading') return <Skeleton />;
  return (
    <ScrollView>
      {status === 'offline' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('pdf.offline')}
          message={t('pdf.offlineDetail')}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('pdf.failed')}
          message={broken ? t('pdf.broken') : errorText(error)}
          action={{label: t('common:tryAgain'), onPress: broken ? () => setBroken(false) : retry}}
        />
      )}
    </ScrollView>
  );
};

export default Pdf;
