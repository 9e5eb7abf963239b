import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import {radius} from '../../constant/measures';
import type {Question} from '../../context/FeedbackContext';
import {useColors} from '../../hooks/useColors';
import Appear from '../Appear';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconTile from '../IconTile';
import Stack from '../Stack';
import Text from '../Text';

export interface DialogProps extends Question {
  onAnswer(yes: boolean): void;
}

const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: DialogProps): ReactNode => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}>
      <ScrollView style={{backgroundColor: colors.scrim}} contentContainerStyle={styles.scrim}>
        <Appear swell={0.12} style={[styles.dialog, {backgroundColor: colors.card}]}>
          <Stack align="center">
            <IconTile
              icon={destructive ? 'warning-outline' : 'help-outline'}
              tone={destructive ? 'danger' : 'accent'}
              size={48}
            />
          </Stack>
          <Text variant="header" role="heading" center>
            {title}
          </Text>
          <Text color="secondary" center>
            {message}
          </Text>
          <ButtonRow>
            <Button
              look="quiet"
              compact
              grow={1}
              label={cancelLabel ?? t('cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              look={destructive ? 'danger' : 'primary'}
              compact
              grow={1}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </Appear>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 48},
  dialog: {width: '86%', maxWidth: 380, gap: 12, padding: 20, borderRadius: radius.card},
});

export default Dialog;
