import { Banner, Button } from '../../ui';

/** Submits a `form` of useAccountForm, beneath the error that belongs to none of its fields. */
export default function SubmitButton({ form, ...props }) {
  return (
    <>
      {Boolean(form.formError) && <Banner tone="danger" message={form.formError} />}
      <Button isLoading={form.isSubmitting} onPress={form.submitForm} {...props} />
    </>
  );
}
