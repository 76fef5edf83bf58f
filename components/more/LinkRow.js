import { useNavigation } from '@react-navigation/native';
import { Row } from '../ui';

export default function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <Row role="link" onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
