import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useOpenProfile from '../../../hooks/tracker/useOpenProfile';
import { CARD_GAP } from '../../../styles/metrics';
import { Section } from '../../layout';
import { Row, RowGroup } from '../../ui';
import PersonCard from '../PersonCard';

export default function ProfileFooter({ person, namesakes }) {
  const navigation = useNavigation();
  const openProfile = useOpenProfile();

  function openRecordRequest() {
    navigation.navigate('RecordRequest', { personId: person.id, name: person.name });
  }
  return (
    <View style={styles.footer}>
      {namesakes.length > 0 && (
        <Section title="Other records with this name">
          {namesakes.map((namesake) => (
            <PersonCard key={namesake.id} person={namesake} onPress={openProfile} />
          ))}
        </Section>
      )}
      <RowGroup>
        <Row
          role="link"
          icon="shield-checkmark-outline"
          label="Is this you?"
          description="Ask for a correction, or to be removed"
          onPress={openRecordRequest}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: CARD_GAP, marginTop: CARD_GAP } });
