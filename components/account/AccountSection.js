import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { Row, RowGroup } from '../ui';
import ProfileCard from './ProfileCard';
import SignOutRow from './SignOutRow';

export default function AccountSection() {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <>
      <ProfileCard user={user} />
      {user && (
        <RowGroup>
          <Row
            icon="key-outline"
            label="Reset password"
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <SignOutRow />
          <Row
            icon="trash-outline"
            iconColor="danger"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
    </>
  );
}
