import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Edition} from '../../../../domain/documents/records';
import {Card, Text} from '../../../Components';
import {GUTTER, radius} from '../../../constant/measures';
import {useFormat} from '../../../hooks/useFormat';
import Pdf from './Pdf';

/** One version of a document, filling the screen. */
const EditionView = ({
  edition,
  onPdfReadable,
}: {
  edition: Edition;
  onPdfReadable?(readable: boolean): void;
}): ReactNode => {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const {title, version, publishedAt, body, fileId} = edition;
  const heading = (
    <Card tint="accent" outline="accent" style={styles.heading}>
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
