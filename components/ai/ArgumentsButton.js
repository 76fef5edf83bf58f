import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export default function ArgumentsButton({ motion, ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="sparkles"
      label="AI arguments"
      onPress={() => navigation.dispatch(StackActions.push('Arguments', { motionId: motion.id }))}
      {...props}
    />
  );
}
