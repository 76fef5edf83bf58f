import { countActiveFilters } from '../../../domain/motionFilters.js';
import FilterBar from '../../filters/FilterBar';
import { WrapRow } from '../../layout';
import { Banner, Chip, RetryBanner, Skeleton } from '../../ui';
import DrawnMotion from './DrawnMotion';

function DrawResult({ draw }) {
  const { query, topic, filters } = draw;
  if (draw.motion) return <DrawnMotion draw={draw} />;
  if (query.isPending) return <Skeleton cardCount={1} label="Drawing a motion" />;
  if (query.isError) {
    const reason = query.error.isOffline ? "You're offline" : 'Something went wrong';
    return (
      <RetryBanner
        error={query.error}
        message={`${reason}, so no motion was drawn. You can type one, or start without.`}
        onRetry={query.refetch}
      />
    );
  }
  const clearAction = {
    label: 'Clear filters',
    onPress: topic ? draw.clearTopic : () => draw.setFilters({}),
  };
  return topic || countActiveFilters(filters) > 0 ? (
    <Banner message="No motions match." action={clearAction} />
  ) : (
    <Banner message="The library is empty. You can type a motion, or start without." />
  );
}

export default function RandomMotionPicker({ draw }) {
  return (
    <>
      {draw.topic ? (
        <WrapRow>
          <Chip
            isSelected
            label={draw.topic}
            trailingIcon="close"
            aria-label={`Remove topic ${draw.topic}`}
            onPress={draw.clearTopic}
          />
        </WrapRow>
      ) : (
        <FilterBar filters={draw.filters} onChange={draw.setFilters} />
      )}
      <DrawResult draw={draw} />
    </>
  );
}
