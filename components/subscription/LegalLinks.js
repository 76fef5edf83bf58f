import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../layout';
import { Button } from '../ui';

const LINKS = [
  { route: 'Terms', label: 'Terms of use' },
  { route: 'Privacy', label: 'Privacy policy' },
];

export default function LegalLinks() {
  const navigation = useNavigation();
  return (
    <WrapRow style={styles.row}>
      {LINKS.map(({ route, label }) => (
        <Button
          key={route}
          isCompact
          role="link"
          variant="plain"
          label={label}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
