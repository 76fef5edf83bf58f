import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { convertToMotion } from '../../../domain/ai/generatedMotions.js';
import { formatCount } from '../../../domain/display.js';
import { useMotionHistory } from '../../../hooks/ai/useGeneratedMotions';
import useIsTablet from '../../../hooks/layout/useIsTablet';
import { PagedList, ScrollContent, SplitView } from '../../layout';
import MotionCard from '../../motions/MotionCard';
import { EmptyState, ListStatus, RefreshFailureBanner } from '../../ui';
import GeneratedMotionDetail from './GeneratedMotionDetail';

function EmptyHistory() {
  const navigation = useNavigation();
  const openAutoMotion = () => navigation.navigate('AutoMotion', undefined, { pop: true });
  return (
    <ScrollContent>
      <EmptyState
        icon="sparkles-outline"
        title="No generated motions yet"
        message="Motions from AutoMotion are kept here, even after a subscription ends."
        action={{ label: 'Open AutoMotion', variant: 'main', onPress: openAutoMotion }}
      />
    </ScrollContent>
  );
}

export default function MotionHistory() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const history = useMotionHistory();
  const [pressedId, setPressedId] = useState(null);
  if (history.total === 0) return <EmptyHistory />;

  const selectedId = pressedId ?? history.items[0]?.id;
  function openMotion({ id }) {
    if (isTablet) setPressedId(id);
    else navigation.navigate('GeneratedMotion', { motionId: id });
  }
  const header = history.total > 0 && (
    <>
      <RefreshFailureBanner query={history} />
      <ListStatus>{formatCount(history.total, 'motion')}, newest first</ListStatus>
    </>
  );
  const list = (
    <PagedList
      query={history}
      header={header}
      renderItem={({ item }) => (
        <MotionCard
          motion={convertToMotion(item)}
          isSelected={isTablet && item.id === selectedId}
          onPress={openMotion}
        />
      )}
    />
  );
  if (!selectedId) return list;
  const detail = <GeneratedMotionDetail key={selectedId} motionId={selectedId} />;
  return <SplitView list={list} detail={detail} />;
}
