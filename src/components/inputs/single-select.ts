export type SelectOption<Value> = { value: Value; label: string; description?: string };

export type SingleSelectProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
