import { Image, useWindowDimensions, View } from 'react-native';
import useIsNarrowLayout from '../../hooks/layout/useIsNarrowLayout';
import useIsShortWindow from '../../hooks/layout/useIsShortWindow';
import useIsTablet from '../../hooks/layout/useIsTablet';
import createThemedStyles from '../../styles/createThemedStyles';
import { CARD_GAP } from '../../styles/metrics';
import { ScrollContent } from '../layout';
import { Card, Icon, Typography } from '../ui';

function Emblem({ icon }) {
  const styles = useStyles();
  if (!icon) {
    return <Image aria-hidden source={require('../../assets/mark.png')} style={styles.emblem} />;
  }
  return (
    <View style={[styles.emblem, styles.iconCircle]}>
      <Icon name={icon} size={26} color="accentText" />
    </View>
  );
}

/**
 * An introduction above a form, or beside it on a tablet in landscape. Without `icon` it shows the
 * app's mark.
 */
export default function AccountFormLayout({ icon, title, message, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const isShort = useIsShortWindow();
  const isNarrow = useIsNarrowLayout();
  const hasColumns = isTablet && width > height;
  return (
    <ScrollContent
      contentContainerStyle={[
        styles.content,
        isTablet && styles.tabletContent,
        hasColumns && styles.columns,
      ]}
    >
      <View style={[styles.introduction, hasColumns && styles.column]}>
        {!isShort && !isNarrow && <Emblem icon={icon} />}
        <Typography role="heading" aria-level={2} variant="display">
          {title}
        </Typography>
        <Typography color="secondary">{message}</Typography>
      </View>
      <Card variant="hero" style={[hasColumns && styles.column, !isTablet && styles.unframed]}>
        {children}
      </Card>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { maxWidth: 480, gap: 22 },
  tabletContent: { maxWidth: 600, paddingHorizontal: 32, paddingTop: 64 },
  columns: { flexDirection: 'row', alignItems: 'center', maxWidth: 1000, gap: 48 },
  column: { flex: 1 },
  introduction: { gap: 6 },
  emblem: { width: 56, height: 56, marginBottom: 10 },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accentTint,
  },
  unframed: {
    gap: CARD_GAP,
    paddingVertical: 0,
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
}));
