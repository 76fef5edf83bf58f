import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Page, SplitView } from '../../components/layout';
import MotionFeed from '../../components/library/MotionFeed';
import MotionDetail from '../../components/motions/MotionDetail';
import useMotionFeed from '../../hooks/library/useMotionFeed';
import useMotionSearch from '../../hooks/library/useMotionSearch';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import useIsTablet from '../../hooks/useIsTablet';

export default function MotionsScreen() {
  const isTablet = useIsTablet();
  const search = useMotionSearch();
  const feed = useMotionFeed(search.motionQuery);
  const openMotion = useOpenMotion();
  const [pressedMotion, setPressedMotion] = useState(null);
  const selectedMotion = feed.items.find(({ id }) => id === pressedMotion?.id) ?? feed.items[0];

  return (
    <Page
      title="Crossbench"
      leading={<Image aria-hidden source={require('../../assets/mark.png')} style={styles.mark} />}
    >
      <SplitView
        list={
          <MotionFeed
            search={search}
            feed={feed}
            selectedMotionId={isTablet ? selectedMotion?.id : undefined}
            onSelectMotion={isTablet ? setPressedMotion : openMotion}
          />
        }
        detail={
          selectedMotion && (
            <MotionDetail
              key={selectedMotion.id}
              motionId={selectedMotion.id}
              preview={selectedMotion}
              highlight={feed.highlight}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ mark: { width: 32, height: 32, marginTop: 3 } });
