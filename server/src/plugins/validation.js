import { invalidInput } from '@pos/domain/refusal';

/** Routes give zod schemas, the same ones that the app's forms use. Nothing is coerced unless a schema says so. */
export const zodValidator =
  ({ schema }) =>
  (input) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: invalidInput(result.error) };
  };
