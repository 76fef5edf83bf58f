import { StackActions, useNavigation } from '@react-navigation/native';

export default function useOpenProfile() {
  const navigation = useNavigation();
  return (personId) => navigation.dispatch(StackActions.push('PersonProfile', { personId }));
}
