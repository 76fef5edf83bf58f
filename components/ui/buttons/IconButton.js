import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import Icon from '../text/Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color = 'text', size = 24, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.banner,
  },
});
