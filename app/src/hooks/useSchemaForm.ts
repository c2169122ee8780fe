import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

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
