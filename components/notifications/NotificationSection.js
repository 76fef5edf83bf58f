import { Linking, Platform, StyleSheet } from 'react-native';
import { FORMAT_LABELS, FORMATS } from '../../domain/facets.js';
import useDigestSetting from '../../hooks/notifications/useDigestSetting';
import { Section, WrapRow } from '../layout';
import { Chip, RowGroup, SwitchRow } from '../ui';

const DESCRIPTION = Platform.select({
  web: 'A summary of what has arrived, shown when you come back',
  default: 'An occasional summary of what has arrived, not an instant alert',
});

export default function NotificationSection() {
  const { isLoaded, isOn, isBlocked, formats, setIsOn, toggleFormat } = useDigestSetting();
  return (
    <Section title="Notifications">
      <RowGroup>
        <SwitchRow
          icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
          iconColor={isBlocked ? 'gold' : 'accentText'}
          label="New motions digest"
          description={isBlocked ? 'Enable in system settings' : DESCRIPTION}
          isOn={isOn}
          disabled={!isLoaded}
          onChange={isBlocked ? () => Linking.openSettings() : setIsOn}
        />
        {isOn && (
          <WrapRow role="group" aria-label="Formats in the digest" style={styles.formats}>
            {FORMATS.map((format) => (
              <Chip
                key={format}
                role="checkbox"
                label={FORMAT_LABELS[format]}
                isSelected={formats.includes(format)}
                onPress={() => toggleFormat(format)}
              />
            ))}
          </WrapRow>
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ formats: { padding: 16 } });
