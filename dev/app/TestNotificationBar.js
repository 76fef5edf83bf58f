import { useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

function BarButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** Offers a test notification once the digest is switched on. It sits outside the app. */
export default function TestNotificationBar({ ref, onSend }) {
  const [isVisible, setIsVisible] = useState(false);
  useImperativeHandle(ref, () => ({ setIsVisible }));
  if (!isVisible) return null;

  function sendNotification() {
    setIsVisible(false);
    onSend();
  }
  return (
    <View role="region" aria-label="Stand-in push" style={styles.bar}>
      <BarButton label="Send a test notification" onPress={sendNotification} />
      <BarButton label="Hide" onPress={() => setIsVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 104,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: 14,
    backgroundColor: '#F2F2F7',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
  button: { maxWidth: '100%', padding: 14 },
  label: { fontSize: 16, color: '#0058CC' },
});
