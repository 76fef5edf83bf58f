import { RowGroup } from '../../ui';
import SlotResultRow from './SlotResultRow';

export default function SlotResults({ summary }) {
  const { slotResults, side } = summary;
  const scaleSeconds = Math.max(
    ...slotResults.flatMap(({ seconds, usedSeconds }) => [seconds, usedSeconds]),
  );
  return (
    <RowGroup>
      {slotResults.map((result, index) => (
        <SlotResultRow
          key={index}
          result={result}
          scaleSeconds={scaleSeconds}
          isOwnSide={result.side === side}
        />
      ))}
    </RowGroup>
  );
}
