import { useState } from 'react';
import { useMotionGeneration } from '../../../hooks/ai/useGeneratedMotions';
import useIsTablet from '../../../hooks/layout/useIsTablet';
import { ScrollContent, SplitView } from '../../layout';
import QuotaStatus from '../QuotaStatus';
import GenerateBar from './GenerateBar';
import GenerationForm from './GenerationForm';
import GenerationResults from './GenerationResults';

const INITIAL_REQUEST = { topicAreas: [], format: 'BP', level: 'University', count: 3 };

/** A tablet shows the form beside its results, and a phone shows one at a time. */
export default function MotionGenerator() {
  const isTablet = useIsTablet();
  const generation = useMotionGeneration();
  const [request, setRequest] = useState(INITIAL_REQUEST);
  const [isEditing, setIsEditing] = useState(true);
  const isFormVisible = isTablet || isEditing;

  const updateRequest = (changes) => setRequest({ ...request, ...changes });
  function generateMotions() {
    setIsEditing(false);
    generation.mutate(request);
  }

  // The keys reset the scroll position for each new request.
  const form = (
    <ScrollContent key="form">
      <GenerationForm request={request} onChange={updateRequest} />
    </ScrollContent>
  );
  const results = (
    <ScrollContent key={generation.submittedAt}>
      <GenerationResults generation={generation} />
      {!isFormVisible && <QuotaStatus />}
    </ScrollContent>
  );
  return (
    <SplitView
      list={
        <>
          {isFormVisible ? form : results}
          <GenerateBar
            request={request}
            isFormVisible={isFormVisible}
            isLoading={generation.isPending}
            onChange={updateRequest}
            onShowForm={() => setIsEditing(true)}
            onGenerate={generateMotions}
          />
        </>
      }
      detail={results}
    />
  );
}
