import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form whose fields hold typed text, and whose submit handler gets the parsed metric values. */
export function useTextForm<Text extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Text,
): UseFormReturn<Text, unknown, InferType<Schema>> {
  return useForm({
    // yup types a schema's input as its output, although these schemas transform text to numbers.
    resolver: yupResolver(schema) as unknown as Resolver<Text, unknown, InferType<Schema>>,
    defaultValues: defaultValues as DefaultValues<Text>,
  });
}
