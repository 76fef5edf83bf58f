import { ScrollView, useWindowDimensions, View } from 'react-native';
import useIsShortWindow from '../../../hooks/layout/useIsShortWindow';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import Typography from '../text/Typography';
import Overlay from './Overlay';

const MAX_WIDTH = 420;
const PADDING = 22;
const GAP = 14;

/**
 * A small centred dialog, open for as long as it is mounted. A form passes its buttons as `footer`,
 * which stays in view above the keyboard.
 */
export default function Dialog({ title, footer, onClose, children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isShort = useIsShortWindow();
  // In a short window, a pinned footer and the keyboard would leave no room for a field.
  const isFooterPinned = Boolean(footer) && !isShort;
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.panel, { maxWidth: MAX_WIDTH * fontScale }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isFooterPinned && styles.contentAboveFooter]}
        >
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
        {isFooterPinned && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    width: '90%',
    maxHeight: '90%',
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
  content: { gap: GAP, padding: PADDING },
  contentAboveFooter: { paddingBottom: 4 },
  footer: { padding: PADDING, paddingTop: GAP },
}));
