import { StyleSheet, View } from 'react-native';
import useIsNarrowLayout from '../../../hooks/layout/useIsNarrowLayout';
import { RADII } from '../../../styles/metrics';
import Touchable from '../buttons/Touchable';
import Icon from '../text/Icon';
import Typography from '../text/Typography';
import ReflowRow from './ReflowRow';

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
  const isNarrow = useIsNarrowLayout();
  // A radio's icon shows its state; any other is decoration.
  const hasIcon = Boolean(icon) && (!isNarrow || props.role === 'radio');
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  const valueAndControl = (
    <>
      {value !== undefined && (
        <Typography variant="button" align="right" style={!isNarrow && styles.value}>
          {value}
        </Typography>
      )}
      {trailing}
    </>
  );
  return (
    <Container style={[styles.row, isNarrow && hasChevron && styles.narrowRow]} {...props}>
      {hasIcon && <Icon name={icon} color={iconColor} />}
      <ReflowRow trailing={valueAndControl} style={styles.content}>
        <Typography variant="label" color={labelColor}>
          {label}
        </Typography>
        {Boolean(description) && (
          <Typography variant="caption" color="faint">
            {description}
          </Typography>
        )}
      </ReflowRow>
      {hasChevron && <Icon name="chevron-forward" size={18} color="faint" />}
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
  narrowRow: { gap: 4, paddingRight: 6 },
  content: { flex: 1 },
  value: { maxWidth: '50%' },
});
