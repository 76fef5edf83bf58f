import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useFocusRestoration from '../../../hooks/accessibility/useFocusRestoration';
import createThemedStyles from '../../../styles/createThemedStyles';
import SnackbarHost from '../feedback/SnackbarHost';

const ORIENTATIONS = ['portrait', 'landscape'];

/** The modal layer and scrim behind a Dialog or a Sheet. */
export default function Overlay({ label, onClose, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  useFocusRestoration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.content, safeArea, style]}>
        {children}
      </KeyboardAvoidingView>
      {/* After the content, because the web focuses a modal's first focusable element. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <SnackbarHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFillObject, zIndex: -1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
