import { StyleSheet, View } from 'react-native';
import { Columns, ScrollContent } from '../layout';
import { Banner, Typography } from '../ui';
import Checkout from './Checkout';
import IncludedFeatures from './IncludedFeatures';
import LegalLinks from './LegalLinks';

export default function PaywallContent({ checkout, isExpired }) {
  return (
    <ScrollContent isWide>
      {isExpired && (
        <Banner
          tone="gold"
          icon="time-outline"
          message="Your subscription has ended. Your lists and generated motions are still yours."
        />
      )}
      <View style={styles.introduction}>
        <Typography variant="overline" color="teal">
          Crossbench subscription
        </Typography>
        <Typography role="heading" aria-level={2} variant="display">
          Prepare for both benches
        </Typography>
      </View>
      <Columns
        start={<IncludedFeatures />}
        end={
          <>
            <Checkout checkout={checkout} />
            <LegalLinks />
          </>
        }
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 4 } });
