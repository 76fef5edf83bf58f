import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form that shows a refusal beside the field that the server names, or else as `formError`. */
export default function useAccountForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch ({ message, details }) {
      form.setError(details?.field ?? 'root', { message }, { shouldFocus: true });
    }
  }

  function submitForm() {
    // The keyboard's submit key stays enabled while a request is pending.
    if (!isSubmitting) form.handleSubmit(submitValues)();
  }
  return { ...form, submitForm, isSubmitting, formError: errors.root?.message };
}
