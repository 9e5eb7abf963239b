import {createContext, use, type ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {CoveredContext} from '../../context/CoveredContext';
import FeedbackLayer from './FeedbackLayer';

const DepthContext = createContext(0);

interface Props {
  label: string;
  children: ReactNode;
  /** Also what Android's back button does. */
  onClose(): void;
}

/** Covers the app while mounted. iOS shows no two side by side, so a second goes inside the first. */
const Overlay = ({label, children, onClose}: Props): ReactNode => {
  const depth = use(DepthContext) + 1;
  if (use(CoveredContext)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill}>
          <DepthContext value={depth}>{children}</DepthContext>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <FeedbackLayer depth={depth} />
    </Modal>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default Overlay;
