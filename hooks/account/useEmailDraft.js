import { useQueryClient } from '@tanstack/react-query';

const DRAFT_KEY = ['emailDraft'];

/** Carries a typed address between screens. A route param would put it in the browser's history. */
export default function useEmailDraft() {
  const queryClient = useQueryClient();
  return {
    getEmailDraft: () => queryClient.getQueryData(DRAFT_KEY) ?? '',
    setEmailDraft: (email) => queryClient.setQueryData(DRAFT_KEY, email),
  };
}
