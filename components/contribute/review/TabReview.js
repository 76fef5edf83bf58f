import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { approvalSchema } from '../../../domain/schemas/submissions.js';
import { useReviewDecision, useTabReview } from '../../../hooks/contribute/useTabReviews';
import { ScrollContent } from '../../layout';
import DiscardGuard from '../../navigation/DiscardGuard';
import { QueryContent } from '../../ui';
import DecisionBar from './DecisionBar';
import PreviewRounds from './PreviewRounds';
import PreviewSummary from './PreviewSummary';
import TournamentFields from './TournamentFields';

function ReviewForm({ review, onDecided, onDirtyChange }) {
  const decision = useReviewDecision(review.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(approvalSchema),
    defaultValues: { ...review.details, year: String(review.details.year ?? '') },
  });
  const { errors, isDirty } = formState;
  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);
  // An effect, so that DiscardGuard is already inactive when onDecided leaves the screen.
  useEffect(() => {
    if (decision.isSuccess) onDecided?.();
  }, [decision.isSuccess, onDecided]);

  return (
    <>
      <ScrollContent>
        <PreviewSummary review={review} />
        <TournamentFields control={control} review={review} />
        <PreviewRounds rounds={review.rounds} />
      </ScrollContent>
      <DecisionBar
        decision={decision}
        validationMessage={Object.values(errors)[0]?.message}
        onApprove={handleSubmit((body) => decision.mutate({ action: 'approve', body }))}
      />
      <DiscardGuard
        isActive={isDirty && !decision.isSuccess}
        message="Your changes are saved only when you approve this tab."
      />
    </>
  );
}

export default function TabReview({ reviewId, ...callbacks }) {
  const query = useTabReview(reviewId);
  if (query.data) return <ReviewForm review={query.data} {...callbacks} />;
  return (
    <ScrollContent>
      <QueryContent query={query} />
    </ScrollContent>
  );
}
