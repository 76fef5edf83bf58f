import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { CARD_GAP } from '../../../styles/metrics';
import Card from '../surfaces/Card';

const LINE_WIDTHS = ['94%', '72%', '38%'];

export default function Skeleton({ cardCount = 4, label = 'Loading' }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: CARD_GAP },
  line: { height: 14, marginVertical: 2, borderRadius: 7, backgroundColor: colors.track },
}));
