import { Image, View } from 'react-native';
import useIsTablet from '../../hooks/useIsTablet';
import createThemedStyles from '../../styles/createThemedStyles';
import { CARD_GAP } from '../../styles/metrics';
import { ScrollContent } from '../layout';
import { Card, Icon, Typography } from '../ui';

/** An introduction above a form, or beside it on a tablet. Without `icon` it shows the app's mark. */
export default function AccountFormLayout({ icon, title, message, children }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <ScrollContent contentContainerStyle={isTablet ? styles.tabletContent : styles.content}>
      <View style={[styles.introduction, isTablet && styles.column]}>
        {icon ? (
          <View style={[styles.emblem, styles.iconCircle]}>
            <Icon name={icon} size={26} color="accentText" />
          </View>
        ) : (
          <Image aria-hidden source={require('../../assets/mark.png')} style={styles.emblem} />
        )}
        <Typography role="heading" aria-level={2} variant="display">
          {title}
        </Typography>
        <Typography color="secondary">{message}</Typography>
      </View>
      <Card variant="hero" style={isTablet ? styles.column : styles.unframed}>
        {children}
      </Card>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { maxWidth: 480, gap: 22 },
  tabletContent: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 900,
    gap: 48,
    paddingHorizontal: 32,
    paddingTop: 64,
  },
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
