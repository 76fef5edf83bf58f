import { StyleSheet, View } from 'react-native';
import { Card, Icon, ReflowRow, Typography } from '../ui';

const MIN_NAME_WIDTH = 80;

function PlanOption({ plan: { name, price, period, offer }, isSelected, onPress }) {
  const priceText = (
    <Typography variant="title" style={styles.price}>
      {price}
      <Typography variant="caption" color="secondary">{` / ${period}`}</Typography>
    </Typography>
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accentText' : 'faint'}
      />
      <ReflowRow minTextWidth={MIN_NAME_WIDTH} trailing={priceText} style={styles.details}>
        <Typography variant="label">{name}</Typography>
        {Boolean(offer) && (
          <Typography variant="caption" color="secondary">
            {offer}
          </Typography>
        )}
      </ReflowRow>
    </Card>
  );
}

export default function PlanPicker({ plans, selectedPlanId, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  option: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  price: { maxWidth: '100%' },
});
