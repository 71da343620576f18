import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { describeError } from '../../../text/describeError';

/**
 * The form behind Add Match and Edit Match. `submitForm(saveValues)` validates
 * with the yup `schema`, then saves. A taken nickname becomes that field's
 * error, and any other failure becomes `saveError`.
 */
export const useMatchForm = (schema, defaultValues) => {
  const form = useForm({ defaultValues, resolver: yupResolver(schema) });
  const [saveError, setSaveError] = useState(null);

  const reportError = error =>
    error.code === 'nickname_taken'
      ? form.setError(
          'nickname',
          { message: describeError(error).body },
          { shouldFocus: true },
        )
      : setSaveError(error);

  const { runAction: submitForm } = useAsyncAction(saveValues => {
    setSaveError(null);
    return form.handleSubmit(saveValues)();
  }, reportError);

  /** Replaces the values, and clears every error. */
  const resetForm = values => {
    form.reset(values);
    setSaveError(null);
  };

  return { form, submitForm, resetForm, saveError };
};
