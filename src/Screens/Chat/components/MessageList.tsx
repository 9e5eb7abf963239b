import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../Components';
import {GUTTER} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import type {ThreadLine} from '../../../services/chat/threadLines';
import Bubble from './Bubble';
import ReadersSheet from './ReadersSheet';

const STAY_PUT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface Props {
  lines: ThreadLine[];
  namesSenders: boolean;
  onTopReached: (() => void) | undefined;
}

const MessageList = ({lines, namesSenders, onTopReached}: Props): ReactNode => {
  const {t} = useTranslation();
  const {today} = useCompany();
  const format = useFormat();
  const list = useRef<FlashListRef<ThreadLine>>(null);
  const [inspected, setInspected] = useState<ThreadLine>();

  // Sending brings the end into view, however far back the sender had scrolled.
  const justSent = lines.at(-1)?.outboxItemId;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd({animated: false});
  }, [justSent]);

  const dayName = (day: string): string =>
    day === today
      ? t('today')
      : format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'long' : 'withYear');

  return (
    <>
      <FlashList
        ref={list}
        tabIndex={0}
        data={lines}
        keyExtractor={line => line.id}
        getItemType={line => (line.imageId ? 'photo' : 'text')}
        renderItem={({item: line}) => (
          <View style={line.opensRun ? styles.run : styles.line}>
            {line.newDay && (
              <Text variant="overline" role="heading" aria-level={2} center style={styles.day}>
                {dayName(line.newDay)}
              </Text>
            )}
            <Bubble
              line={line}
              named={namesSenders && line.opensRun}
              onShowReaders={setInspected}
            />
          </View>
        )}
        onStartReached={onTopReached}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {inspected && <ReadersSheet message={inspected} onClose={() => setInspected(undefined)} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: 12},
  run: {paddingTop: 12},
  line: {paddingTop: 4},
  day: {paddingTop: 4, paddingBottom: 12},
});

export default MessageList;
