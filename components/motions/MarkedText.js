import { Text } from 'react-native';
import createThemedStyles from '../../styles/createThemedStyles';
import { TYPEFACES } from '../../styles/typeScale';
import { Typography } from '../ui';

/** Draws `segments` of { text, isMatch }, marking matches by weight as well as colour. */
export default function MarkedText({ segments, ...props }) {
  const styles = useStyles();
  return (
    <Typography {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="marked-text" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Typography>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: TYPEFACES.heavy,
    color: colors.text,
    backgroundColor: colors.match,
    borderRadius: 4,
  },
}));
