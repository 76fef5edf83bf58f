import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../styles/metrics';
import Touchable from '../buttons/Touchable';
import Icon from '../text/Icon';
import Typography from '../text/Typography';

/** A row of a RowGroup: a statistic with `value`, a menu entry with `onPress`, or any `trailing`. */
export default function Row({
  icon,
  iconColor = 'accentText',
  label,
  labelColor,
  description,
  value,
  trailing,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="faint" />;
  return (
    <Container style={styles.row} {...props}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <Typography variant="label" color={labelColor}>
          {label}
        </Typography>
        {Boolean(description) && (
          <Typography variant="caption" color="faint">
            {description}
          </Typography>
        )}
      </View>
      {value !== undefined && (
        <Typography variant="button" align="right" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.group,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});
