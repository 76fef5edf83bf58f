import { useEffect, useRef } from 'react';
import DraftForm from '../../components/draftCheck/DraftForm';
import DraftResults from '../../components/draftCheck/DraftResults';
import { Columns, Page, ScrollContent } from '../../components/layout';
import DiscardGuard from '../../components/navigation/DiscardGuard';
import useDraftCheck from '../../hooks/library/useDraftCheck';
import useIsTablet from '../../hooks/layout/useIsTablet';
import { CARD_GAP } from '../../styles/metrics';

export default function DraftCheckScreen() {
  const draftCheck = useDraftCheck();
  const { text, check, checkDrafts } = draftCheck;
  const isTablet = useIsTablet();
  const scrollRef = useRef(null);
  const formHeightRef = useRef(0);

  // On a phone, the results start below the form and often below the fold.
  const outcome = check.data ?? check.error;
  useEffect(() => {
    if (outcome && !isTablet) scrollRef.current.scrollTo({ y: formHeightRef.current + CARD_GAP });
  }, [outcome, isTablet]);

  function recordFormHeight({ nativeEvent }) {
    formHeightRef.current = nativeEvent.layout.height;
  }
  return (
    <Page title="Has this been set?">
      <ScrollContent ref={scrollRef} isWide>
        <Columns
          start={<DraftForm draftCheck={draftCheck} onLayout={recordFormHeight} />}
          end={<DraftResults check={check} onRetry={checkDrafts} />}
        />
      </ScrollContent>
      <DiscardGuard
        isActive={text.trim() !== ''}
        message="Drafts are not stored, so leaving clears them."
      />
    </Page>
  );
}
