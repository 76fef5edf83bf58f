import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { approvalSchema } from '../../../domain/schemas/submissions.js';
import { useReviewDecision, useTabReview } from '../../../hooks/contribute/useTabReviews';
import useShowFormError from '../../../hooks/useShowFormError';
import { ScrollContent } from '../../layout';
import DiscardGuard from '../../navigation/DiscardGuard';
import { QueryContent } from '../../ui';
import DecisionBar from './DecisionBar';
import PreviewRounds from './PreviewRounds';
import PreviewSummary from './PreviewSummary';
import TournamentFields from './TournamentFields';

function ReviewForm({ review, onDecided, onEdit }) {
  const decision = useReviewDecision(review.id);
  const showFormError = useShowFormError();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(approvalSchema),
    defaultValues: { ...review.details, year: String(review.details.year ?? '') },
  });
  const { isDirty } = formState;
  useEffect(() => {
    if (isDirty) onEdit?.();
  }, [isDirty, onEdit]);
  // An effect, so that DiscardGuard is already inactive when onDecided leaves the screen.
  useEffect(() => {
    if (decision.isSuccess) onDecided?.();
  }, [decision.isSuccess, onDecided]);

  const approveTab = (body) => decision.mutate({ action: 'approve', body });
  return (
    <>
      <ScrollContent>
        <PreviewSummary review={review} />
        <TournamentFields control={control} review={review} />
        <PreviewRounds rounds={review.rounds} />
      </ScrollContent>
      <DecisionBar decision={decision} onApprove={handleSubmit(approveTab, showFormError)} />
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
