import { Image, StyleSheet } from 'react-native';
import { Page } from '../../components/layout';
import MotionFeed from '../../components/library/MotionFeed';
import useMotionSearch from '../../hooks/library/useMotionSearch';

export default function MotionsScreen() {
  const search = useMotionSearch();
  return (
    <Page
      title="Crossbench"
      leading={<Image aria-hidden source={require('../../assets/mark.png')} style={styles.mark} />}
    >
      <MotionFeed search={search} />
    </Page>
  );
}

const styles = StyleSheet.create({ mark: { width: 32, height: 32, marginTop: 3 } });
