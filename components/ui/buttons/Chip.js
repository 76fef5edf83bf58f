import createThemedStyles from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import Icon from '../text/Icon';
import Typography from '../text/Typography';
import Touchable from './Touchable';

const EN_SPACE = '\u2002';

/** With role "checkbox", "radio" or "switch", a selected chip shows a tick before its label. */
export default function Chip({
  label,
  detail,
  icon,
  trailingIcon,
  isIconOnly,
  labelColor = 'text',
  isSelected = false,
  role = 'button',
  ...props
}) {
  const styles = useStyles();
  const isCheckable = role !== 'button' && role !== 'link';
  const leadingIcon = isCheckable && isSelected && !isIconOnly ? 'checkmark' : icon;
  const color = isSelected ? 'onSelected' : labelColor;
  const detailColor = isSelected ? 'onSelected' : 'faint';
  // Nested in the label, so that the two wrap as one text.
  const detailText = Boolean(detail) && (
    <Typography variant="caption" color={detailColor}>
      {detail}
    </Typography>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.chip, isIconOnly && styles.iconOnly, isSelected && styles.selected]}
      {...props}
    >
      {leadingIcon && <Icon name={leadingIcon} size={isIconOnly ? 20 : 16} color={color} />}
      {isIconOnly ? (
        detailText
      ) : (
        <Typography variant="chip" color={color} style={styles.label}>
          {label}
          {detailText && EN_SPACE}
          {detailText}
        </Typography>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} color={detailColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  iconOnly: { paddingVertical: 0, paddingHorizontal: 11 },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
