import { Skeleton, Typography } from '../ui';

/** A model can take much longer than other requests, so the skeleton says what it is waiting for. */
export default function WritingSkeleton({ subject, cardCount }) {
  return (
    <>
      <Typography variant="caption" color="faint">
        Writing {subject}. This can take a minute.
      </Typography>
      <Skeleton cardCount={cardCount} label={`Writing ${subject}`} />
    </>
  );
}
