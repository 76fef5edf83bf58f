import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsShortWindow from '../../../hooks/layout/useIsShortWindow';
import useIsTablet from '../../../hooks/layout/useIsTablet';
import createThemedStyles from '../../../styles/createThemedStyles';
import { CARD_GAP, GUTTER, RADII } from '../../../styles/metrics';
import IconButton from '../buttons/IconButton';
import Typography from '../text/Typography';
import Overlay from './Overlay';

/** A bottom sheet on phones and a centred panel on tablets, open for as long as it is mounted. */
export default function Sheet({ title, footer, onClose, children }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const isShort = useIsShortWindow();
  const insets = useSafeAreaInsets();
  // A large phone in landscape is as wide as a tablet, but its sheet reaches the home bar.
  const isCentred = isTablet && !isShort;
  return (
    <Overlay label={title} onClose={onClose} style={!isCentred && styles.bottomAligned}>
      <View
        testID="sheet"
        style={[
          styles.panel,
          isShort && styles.fullHeight,
          isCentred ? styles.centred : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Typography role="heading" variant="title" style={styles.title}>
            {title}
          </Typography>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomAligned: { justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '90%',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.page,
  },
  fullHeight: { maxHeight: '100%' },
  centred: { borderRadius: RADII.hero },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  title: { flex: 1 },
  content: { gap: CARD_GAP, padding: GUTTER, paddingTop: 6 },
  footer: {
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
