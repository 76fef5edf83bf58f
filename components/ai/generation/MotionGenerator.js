import { useState } from 'react';
import { useMotionGeneration } from '../../../hooks/ai/useGeneratedMotions';
import useIsTablet from '../../../hooks/useIsTablet';
import { ScrollContent, SplitView } from '../../layout';
import GenerateBar from './GenerateBar';
import GenerationForm from './GenerationForm';
import GenerationResults from './GenerationResults';
import RequestSummary from './RequestSummary';

const INITIAL_REQUEST = { topicAreas: [], format: 'BP', level: 'University', count: 3 };

/** A tablet shows the form beside its results, and a phone shows one at a time. */
export default function MotionGenerator() {
  const isTablet = useIsTablet();
  const generation = useMotionGeneration();
  const [request, setRequest] = useState(INITIAL_REQUEST);
  const [isEditing, setIsEditing] = useState(true);

  const updateRequest = (changes) => setRequest({ ...request, ...changes });
  function generateMotions() {
    setIsEditing(false);
    generation.mutate(request);
  }

  // The keys stop the form's scroll position from carrying over to the results.
  const form = (
    <ScrollContent key="form">
      <GenerationForm request={request} onChange={updateRequest} />
    </ScrollContent>
  );
  const results = (
    <ScrollContent key="results">
      {!isTablet && (
        <RequestSummary
          request={request}
          disabled={generation.isPending}
          onPress={() => setIsEditing(true)}
        />
      )}
      <GenerationResults generation={generation} />
    </ScrollContent>
  );
  return (
    <SplitView
      list={
        <>
          {isTablet || isEditing ? form : results}
          <GenerateBar
            request={request}
            isLoading={generation.isPending}
            onChange={updateRequest}
            onGenerate={generateMotions}
          />
        </>
      }
      detail={results}
    />
  );
}
