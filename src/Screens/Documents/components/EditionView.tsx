import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Edition} from '../../../../domain/documents/records';
import {Card, EmptyState, Skeleton, Text} from '../../../Components';
import {GUTTER, radius} from '../../../constant/measures';
import {useDevice} from '../../../context/DeviceContext';
import {useFile} from '../../../hooks/outbox/useFile';
import {useFormat} from '../../../hooks/useFormat';
import {useErrorText} from '../../../hooks/useWording';

type OnReadable = (readable: boolean) => void;

const Pdf = ({fileId, onReadable}: {fileId: string; onReadable?: OnReadable}): ReactNode => {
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

/** One version of a document, filling the screen. */
const EditionView = ({
  edition,
  onPdfReadable,
}: {
  edition: Edition;
  onPdfReadable?: OnReadable;
}): ReactNode => {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const {title, version, publishedAt, body, fileId} = edition;
  const heading = (
    <Card tint="accent" style={styles.heading}>
      <Text variant={fileId ? 'section' : 'header'} role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="caption" color="accent">
        {t('version', {version})} · {format.moment(publishedAt)}
      </Text>
    </Card>
  );
  return fileId ? (
    <>
      <View style={styles.page}>{heading}</View>
      <Pdf key={fileId} fileId={fileId} onReadable={onPdfReadable} />
    </>
  ) : (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {heading}
      <Card style={styles.text}>
        <Text variant="message" selectable>
          {body}
        </Text>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12},
  heading: {gap: 2},
  text: {padding: 16, borderRadius: radius.pill},
});

export default EditionView;
