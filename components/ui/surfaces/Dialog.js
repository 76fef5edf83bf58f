import { ScrollView, View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import Typography from '../text/Typography';
import Overlay from './Overlay';

/** A small centred dialog, open for as long as it is mounted. */
export default function Dialog({ title, onClose, children }) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.panel}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
  content: { gap: 14, padding: 22 },
}));
