import { useState } from 'react';
import { EmptyPane, Page, PagedList, SplitView } from '../../components/layout';
import MotionCard from '../../components/motions/MotionCard';
import MotionDetail from '../../components/motions/MotionDetail';
import { EmptyState, Typography } from '../../components/ui';
import { formatCount } from '../../domain/display.js';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import useNewMotions from '../../hooks/notifications/useNewMotions';
import useIsTablet from '../../hooks/layout/useIsTablet';
import useOpenTab from '../../hooks/navigation/useOpenTab';

export default function NewMotionsScreen({ route }) {
  const isTablet = useIsTablet();
  const query = useNewMotions(route.params);
  const openMotion = useOpenMotion();
  const openTab = useOpenTab();
  const [pressedMotion, setPressedMotion] = useState(null);
  const selectedMotion = pressedMotion ?? query.items[0];

  const header = query.total > 0 && (
    <Typography variant="chip" color="secondary">
      {formatCount(query.total, 'motion')}
    </Typography>
  );
  const empty = (
    <EmptyState
      icon="notifications-outline"
      title="These motions are no longer here"
      action={{ label: 'Browse the library', onPress: () => openTab('Motions') }}
    />
  );
  const renderMotion = ({ item }) => (
    <MotionCard
      motion={item}
      isSelected={isTablet && item.id === selectedMotion.id}
      onPress={isTablet ? setPressedMotion : openMotion}
    />
  );
  return (
    <Page title="New motions">
      <SplitView
        list={
          <PagedList
            testID="new-motions"
            query={query}
            header={header}
            empty={empty}
            renderItem={renderMotion}
          />
        }
        detail={
          selectedMotion ? (
            <MotionDetail
              key={selectedMotion.id}
              motionId={selectedMotion.id}
              preview={selectedMotion}
            />
          ) : (
            <EmptyPane icon="notifications-outline" />
          )
        }
      />
    </Page>
  );
}
