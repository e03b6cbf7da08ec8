import { yupResolver } from '@hookform/resolvers/yup';
import {
  createFormControl,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { formStore } from '@/stores/form-store';

import { useRetainedValue } from './use-retained-state';
import { useAppStore } from './use-services';

/** A form over part of a record's schema. `submit(save)` suits `EditorScreen`'s `onSave`. */
export function useEditorForm<Schema extends AnyObjectSchema>(
  /** A function defers loading yup and the schemas until the first validation. */
  schema: Schema | (() => Schema),
  initial: InferType<Schema>,
) {
  type Values = InferType<Schema> & FieldValues;
  const getSchema = () => (typeof schema === 'function' ? schema() : schema);
  const resolver: Resolver<Values> = (...args) =>
    (yupResolver(getSchema()) as Resolver<Values>)(...args);
  const options = { resolver, mode: 'onChange', shouldFocusError: false } as const;
  const { formControl } = useRetainedValue(`form:${Object.keys(initial).join()}`, () =>
    createFormControl<Values>({ ...options, defaultValues: initial as DefaultValues<Values> }),
  );
  const form = useForm<Values>({ ...options, formControl });
  const reportInvalidSubmit = useAppStore(formStore, (state) => state.reportInvalidSubmit);

  // With several errors, the keyboard could scroll a later text field over the first error.
  function focusOnlyError(errors: FieldErrors<Values>) {
    const names = Object.keys(errors) as Path<Values>[];
    if (names.length === 1) form.setFocus(names[0]!);
  }

  async function submit(save: (values: Values) => Promise<unknown>): Promise<boolean> {
    const values: Values | null = await getSchema()
      .validate(form.getValues())
      .catch(() => null);
    if (values) {
      await save(values).catch((error: unknown) => {
        // The form stays open, and may still show an error that another field has corrected.
        form.clearErrors();
        throw error;
      });
      return true;
    }
    // `handleSubmit` renders every field twice, so it runs only to display the errors.
    await form.handleSubmit(() => undefined, focusOnlyError)();
    reportInvalidSubmit();
    return false;
  }

  // The React Compiler cannot see `form.formState` or `form.watch` change; their hooks it can.
  const { isDirty } = useFormState({ control: form.control });

  return { form, submit, unsaved: isDirty };
}
