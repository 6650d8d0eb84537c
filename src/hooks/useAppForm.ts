import type { Problem } from '@docketwell/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { reportFault } from '../services/faults';
import { useApp } from '../stores/context';
import { problemOf } from '../utils/problems';
import { changedFields, sameValue } from '../utils/values';
import { useKeep, useKept, useKeptState } from './useKeptInput';

interface FormOptions<Values, Input, Result, Edited> {
  /** Tells this form's input from another's while it waits for a new sign-in. */
  name: string;
  schema: z.ZodType<Input, Values>;
  initial: NoInfer<Required<Values>>;
  /** The record being edited, as the server last gave it. */
  edited?: Edited;
  /** Asked once the input is valid. Nothing is saved unless it agrees. */
  confirm?(input: Input): Promise<boolean> | boolean;
  /** `base` is the edited record as this form's user saw it, whatever has arrived since. */
  save(input: Input, attempt: { idempotencyKey: string; base?: Edited }): Promise<Result>;
  onSaved?(result: Result): void;
}

export interface FieldBinding {
  control: Control;
  name: string;
  onSubmit(): void;
}

export interface FormStatus {
  submit(): Promise<void>;
  /** Why the last save failed, unless a field shows it. It lapses when the input changes. */
  problem: Problem | null;
  submitting: boolean;
  changed: boolean;
  isSaved(): boolean;
  /** Takes in the latest record, and keeps the fields that this user has changed. */
  rebase(): void;
}

export interface AppForm<Values> extends FormStatus {
  values: Required<Values>;
  field(name: keyof Values & string): FieldBinding;
  clear(): void;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
}

/** Attachments follow through the upload queue, and are no part of the record that a save creates. */
function sameRecord(a: FieldValues, b: FieldValues): boolean {
  return sameValue({ ...a, attachments: null }, { ...b, attachments: null });
}

export function useAppForm<Values extends FieldValues, Input extends FieldValues, Result, Edited = never>(
  options: FormOptions<Values, Input, Result, Edited>,
): AppForm<Values> {
  const { name, schema, initial, edited } = options;
  const { device } = useApp();
  const [start, setStart] = useKeptState(`${name}:start`, { initial, edited });
  const [lastTry, setLastTry] = useKeptState<{ input: Input; idempotencyKey: string } | null>(`${name}:try`, null);
  const [failure, setFailure] = useState<{ problem: Problem; values: unknown } | null>(null);
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');

  const { control, formState, getValues, handleSubmit, reset, setError, setValue } = useForm<FieldValues>({
    resolver: zodResolver(schema as z.ZodType<FieldValues, FieldValues>),
    defaultValues: useKept<FieldValues>(name) ?? initial,
  });
  const values = useWatch({ control }) as Required<Values>;
  const changes = changedFields(start.initial, values);
  useKeep(name, values);

  async function save(input: Input): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    if (options.confirm && !(await options.confirm(input))) return void (phase.current = 'editing');

    // The same input keeps its key, so saving again after a lost reply creates nothing new.
    const attempt = lastTry && sameRecord(lastTry.input, input) ? lastTry : { input, idempotencyKey: randomUUID() };
    setLastTry(attempt);
    setFailure(null);

    try {
      const result = await options.save(input, { idempotencyKey: attempt.idempotencyKey, base: start.edited });
      phase.current = 'saved';
      options.onSaved?.(result);
    } catch (error) {
      phase.current = 'editing';
      reportFault(device, 'unexpected', error);
      device.vibrate?.('error');
      const problem = problemOf(error);
      const atFields = Object.entries(problem.fields ?? {}).filter(([field]) => field in initial);
      atFields.forEach(([field, message]) => setError(field, { message }, { shouldFocus: true }));
      if (atFields.length === 0) setFailure({ problem, values: getValues() });
    }
  }

  const submit = (): Promise<void> => handleSubmit((input) => save(input as Input))();

  return {
    values,
    submit,
    problem: failure && sameValue(failure.values, values) ? failure.problem : null,
    submitting: formState.isSubmitting,
    changed: Object.keys(changes).length > 0,
    isSaved: () => phase.current === 'saved',
    field: (field) => ({ control, name: field, onSubmit: () => void submit() }),
    set: (field: string, value: unknown) => setValue(field, value, { shouldValidate: formState.isSubmitted }),
    clear: () => reset(initial),
    rebase() {
      setStart({ initial, edited });
      setFailure(null);
      reset({ ...initial, ...changes });
    },
  };
}
