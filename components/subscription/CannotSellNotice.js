import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { Button, Card, Typography } from '../ui';

export default function CannotSellNotice() {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Card>
      <Typography variant="heading">This version cannot sell subscriptions</Typography>
      <Typography color="secondary">
        It is not connected to an app store. A subscription on your account works here, and whoever
        runs this server can give you access.
      </Typography>
      {!user && <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
    </Card>
  );
}
