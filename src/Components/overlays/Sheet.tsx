import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import IconButton from '../IconButton';
import Deferred from '../layout/Deferred';
import Stack from '../Stack';
import Text from '../Text';
import Overlay from './Overlay';

interface Props {
  title: string;
  children: ReactNode;
  onClose(): void;
  /** For a form: only the close button dismisses it, so a stray swipe loses no text. */
  holdsInput?: boolean;
}

const Handle = (): ReactElement => (
  <View style={[styles.handle, {backgroundColor: useColors().divider}]} />
);

/** A bottom sheet, shown while mounted. */
const Sheet = ({title, children, onClose, holdsInput}: Props): ReactNode => {
  const {t} = useTranslation();
  const colors = useColors();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={holdsInput ? undefined : onClose}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
      />
      <Deferred>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!holdsInput}
          enableContentPanningGesture={!holdsInput}
          topInset={top + 24}
          onClose={onClose}
          handleComponent={Handle}
          backgroundComponent={null}
          style={[styles.sheet, {backgroundColor: colors.card}]}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Stack gap={14} style={[styles.content, {paddingBottom: bottom + 20}]}>
              <Stack row>
                <Text variant="header" role="heading" grow>
                  {title}
                </Text>
                <IconButton icon="close" fill="neutralTint" label={t('close')} onPress={onClose} />
              </Stack>
              {children}
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </Deferred>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet},
  handle: {alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: 2},
  content: {paddingHorizontal: 20},
});

export default Sheet;
