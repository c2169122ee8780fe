import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormSetError,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { errorMessage } from '../i18n/errors';

/** A form checked by the same schema as its route. `handleSubmit` gets the parsed values. */
export function useSchemaForm<
  Typed extends FieldValues,
  Parsed extends FieldValues,
>(
  schema: ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
  });
}

/** A `catch` handler that shows the server's refusal beside a field. */
export function showRefusal<Typed extends FieldValues>(
  setError: UseFormSetError<Typed>,
  field: FieldPath<Typed>,
): (error: unknown) => void {
  return error =>
    setError(field, { type: 'server', message: errorMessage(error) });
}
