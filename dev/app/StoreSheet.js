import { useImperativeHandle, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

const CHOICES = [
  { label: 'Paid', result: 'success' },
  { label: 'Paid, with renewal cancelled', result: 'cancel' },
  { label: 'Expired', result: 'expiry' },
  { label: 'Refunded', result: 'refund' },
  { label: 'Paid, then the store goes down', result: 'outage' },
  { label: 'Cancel', result: null },
];

/** Stands in for the system's purchase sheet, so it sits outside the app and its theme. */
export default function StoreSheet({ ref }) {
  const [prompt, setPrompt] = useState(null);
  useImperativeHandle(ref, () => ({
    chooseResult: (title) => new Promise((resolve) => setPrompt({ title, resolve })),
  }));
  if (!prompt) return null;

  function closeSheet(result) {
    setPrompt(null);
    prompt.resolve(result);
  }
  return (
    <Modal
      transparent
      aria-label="Stand-in store"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => closeSheet(null)}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <View style={styles.panel}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {prompt.title}
            </Text>
            <Text style={styles.message}>
              Stand-in store: nothing is charged. Choose the result.
            </Text>
          </View>
          {CHOICES.map(({ label, result }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => closeSheet(result)}
              style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
            >
              <Text style={styles.label}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: '#F2F2F7',
  },
  header: { gap: 4, padding: 18 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center', color: '#000000' },
  message: { fontSize: 13, textAlign: 'center', color: '#48484A' },
  choice: { padding: 14, borderTopWidth: 1, borderTopColor: '#D1D1D6' },
  pressed: { backgroundColor: '#D1D1D6' },
  label: { fontSize: 16, textAlign: 'center', color: '#0058CC' },
});
