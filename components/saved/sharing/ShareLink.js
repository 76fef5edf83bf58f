import { useState } from 'react';
import useShareLink from '../../../hooks/saved/useShareLink';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  InlineConfirmation,
  RetryBanner,
  Typography,
} from '../../ui';
import SendLinkButton from './SendLinkButton';

function describeError(error) {
  return error.status === 404 ? "This list hasn't reached your account yet." : error.message;
}

export default function ShareLink({ listId }) {
  const { query, mutation, createLink, revokeLink } = useShareLink(listId);
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);
  const url = query.data?.url;

  function confirmRevoke() {
    setIsConfirmingRevoke(false);
    revokeLink();
  }
  if (isConfirmingRevoke) {
    return (
      <InlineConfirmation
        question="Revoke this link? It will stop working for everyone."
        confirmLabel="Revoke"
        cancelLabel="Keep link"
        onConfirm={confirmRevoke}
        onCancel={() => setIsConfirmingRevoke(false)}
      />
    );
  }
  if (query.isLoadingError) {
    return (
      <RetryBanner
        error={query.error}
        message={describeError(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <>
      {mutation.isError && <Banner tone="danger" message={describeError(mutation.error)} />}
      {url ? (
        <>
          <Card>
            <Typography selectable variant="chip" color="accentText">
              {url}
            </Typography>
          </Card>
          <ButtonRow>
            <SendLinkButton url={url} />
            <Button
              variant="danger"
              label="Revoke link"
              isLoading={mutation.isPending}
              onPress={() => setIsConfirmingRevoke(true)}
            />
          </ButtonRow>
        </>
      ) : (
        <Button
          icon="link"
          label="Create link"
          disabled={query.isPending}
          isLoading={query.isPending || mutation.isPending}
          onPress={createLink}
        />
      )}
    </>
  );
}
