import { StyleSheet, View } from 'react-native';
import { Card, Icon, Typography } from '../ui';

function PlanOption({ plan: { name, price, period, offer }, isSelected, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.summary}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'faint'}
        />
        <Typography variant="label" style={styles.name}>
          {name}
        </Typography>
        <Typography variant="title">
          {price}
          <Typography variant="caption" color="secondary">{` / ${period}`}</Typography>
        </Typography>
      </View>
      {Boolean(offer) && (
        <Typography variant="caption" color="secondary">
          {offer}
        </Typography>
      )}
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
  option: { gap: 4 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  name: { flexGrow: 1, flexShrink: 1 },
});
