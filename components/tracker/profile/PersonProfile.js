import { useState } from 'react';
import { usePersonStats } from '../../../hooks/tracker/usePeopleQueries';
import { CardList, ScrollContent, Section } from '../../layout';
import { QueryContent, RefreshFailureBanner } from '../../ui';
import DebatingRecord from '../debating/DebatingRecord';
import AppearanceCard from './AppearanceCard';
import JudgingRecord from './JudgingRecord';
import ProfileFooter from './ProfileFooter';
import ProfileHeading from './ProfileHeading';

function ProfileContent({ query }) {
  const stats = query.data;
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
      <RefreshFailureBanner query={query} />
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
      onRefresh={query.refetch}
      ListFooterComponent={<ProfileFooter person={stats.person} namesakes={stats.namesakes} />}
    />
  );
}

export default function PersonProfile({ personId }) {
  const query = usePersonStats(personId);
  if (query.data) return <ProfileContent query={query} />;
  return (
    <ScrollContent>
      <QueryContent query={query} />
    </ScrollContent>
  );
}
