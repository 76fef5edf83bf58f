import { useState } from 'react';
import { usePersonStats } from '../../../hooks/tracker/usePeopleQueries';
import { CardList, ScrollContent, Section } from '../../layout';
import { ErrorState, Skeleton } from '../../ui';
import AppearanceCard from './AppearanceCard';
import DebatingRecord from './DebatingRecord';
import JudgingRecord from './JudgingRecord';
import ProfileFooter from './ProfileFooter';
import ProfileHeading from './ProfileHeading';

function Career({ stats, onRefresh }) {
  // Kept here, because the list unmounts the cards that scroll out of view.
  const [expandedById, setExpandedById] = useState({ [stats.appearances[0]?.id]: true });

  function renderAppearance({ item }) {
    return (
      <AppearanceCard
        appearance={item}
        entries={stats.history.filter(({ appearanceId }) => appearanceId === item.id)}
        isExpanded={Boolean(expandedById[item.id])}
        onToggle={() => setExpandedById({ ...expandedById, [item.id]: !expandedById[item.id] })}
      />
    );
  }
  const header = (
    <>
      <ProfileHeading person={stats.person} />
      {stats.formats.length > 0 && <DebatingRecord stats={stats} />}
      {stats.roundsJudged > 0 && <JudgingRecord stats={stats} />}
      <Section title="Tournaments" />
    </>
  );
  return (
    <CardList
      testID="person-profile"
      data={stats.appearances}
      header={header}
      renderItem={renderAppearance}
      onRefresh={onRefresh}
      ListFooterComponent={<ProfileFooter person={stats.person} namesakes={stats.namesakes} />}
    />
  );
}

export default function PersonProfile({ personId }) {
  const query = usePersonStats(personId);
  // An error replaces cached data, which may be the record of someone who has since been removed.
  if (query.isSuccess) return <Career stats={query.data} onRefresh={query.refetch} />;
  return (
    <ScrollContent>
      {query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </ScrollContent>
  );
}
