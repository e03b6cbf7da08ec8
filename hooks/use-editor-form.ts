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
  const resolver: Resolver<Values> = (...args) =>
    (yupResolver(typeof schema === 'function' ? schema() : schema) as Resolver<Values>)(...args);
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
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      await save(values);
      isSaved = true;
    }, focusOnlyError)();
    if (!isSaved) reportInvalidSubmit();
    return isSaved;
  }

  // The React Compiler cannot see `form.formState` or `form.watch` change; their hooks it can.
  const { isDirty } = useFormState({ control: form.control });

  return { form, submit, unsaved: isDirty };
}
