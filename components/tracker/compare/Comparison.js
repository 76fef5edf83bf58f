import { useMeetings, usePersonStats } from '../../../hooks/tracker/usePeopleQueries';
import { Columns, ScrollContent } from '../../layout';
import { Button, ErrorState, RetryBanner, Skeleton } from '../../ui';
import ColumnHeadings from './ColumnHeadings';
import Meetings from './Meetings';
import MetricTable from './MetricTable';

export default function Comparison({ personId, otherPersonId, onChangeDebater }) {
  const statsQueries = [usePersonStats(personId), usePersonStats(otherPersonId)];
  const meetingsQuery = useMeetings(personId, otherPersonId);

  function refetchQueries() {
    for (const query of [...statsQueries, meetingsQuery]) query.refetch();
  }
  const error = statsQueries.find(({ isError }) => isError)?.error;
  if (statsQueries.some(({ data }) => !data)) {
    return (
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={refetchQueries} /> : <Skeleton />}
      </ScrollContent>
    );
  }

  const [stats, otherStats] = statsQueries.map(({ data }) => data);
  const people = [stats.person, otherStats.person];
  const names = people.map(({ name }) => name);
  const table = (
    <>
      <ColumnHeadings people={people} />
      <MetricTable stats={stats} otherStats={otherStats} names={names} />
      <Button
        variant="outline"
        icon="swap-horizontal"
        label="Compare with someone else"
        onPress={onChangeDebater}
      />
    </>
  );
  return (
    <ScrollContent isWide>
      {error && <RetryBanner error={error} onRetry={refetchQueries} />}
      <Columns start={table} end={<Meetings query={meetingsQuery} names={names} />} />
    </ScrollContent>
  );
}
