import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

/** The empty state of a screen that needs an account. Signing in returns to that screen. */
export default function SignInPrompt({ title, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="person-outline"
      title={title}
      message={message}
      action={{ label: 'Sign in', variant: 'main', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
