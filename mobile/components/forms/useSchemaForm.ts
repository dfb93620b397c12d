import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useAction } from '../../hooks/useAction';
import { ApiError } from '../../services/http';

/**
 * A form that validates with the same schema as the server. When `onSubmit` rejects with an error for one of the
 * form's fields, that field shows it. Any other error is returned as `error`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  onSubmit: (values: Output, resetForm: () => void) => unknown,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submission = useAction(async () => {
    try {
      await form.handleSubmit((values) => onSubmit(values, () => form.reset()))();
    } catch (error) {
      if (!(error instanceof ApiError && error.field && error.field in defaultValues)) throw error;
      form.setError(error.field as Path<Input>, { message: error.message }, { shouldFocus: true });
    }
  });
  return {
    control: form.control,
    setValue: form.setValue,
    getValues: form.getValues,
    reset: form.reset,
    subscribe: form.subscribe,
    submit: submission.run,
    isSubmitting: submission.isRunning,
    error: submission.error,
    hasUnsavedChanges: form.formState.isDirty && !submission.isRunning,
  };
}
