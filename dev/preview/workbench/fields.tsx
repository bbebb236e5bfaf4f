import findKey from 'lodash/findKey';
import isEqual from 'lodash/isEqual';
import { useId, type FormEvent, type InputHTMLAttributes } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  /** The values by their visible text. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const id = useId();
  const selectedText = findKey(options, option => isEqual(option, value));
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={selectedText ?? ''}
        onChange={event => onChange(options[event.target.value] as Value)}
      >
        {selectedText === undefined && (
          <option value="" disabled>
            Other
          </option>
        )}
        {Object.keys(options).map(text => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </div>
  );
}

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxField({
  label,
  isChecked,
  onChange,
}: CheckboxFieldProps) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface TextFormProps extends Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'pattern' | 'title'
> {
  label: string;
  actionLabel: string;
  onSubmit(text: string): void;
}

export function TextForm({
  label,
  actionLabel,
  onSubmit,
  ...inputProps
}: TextFormProps) {
  function submitText(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    onSubmit(String(new FormData(event.currentTarget).get('text')).trim());
    event.currentTarget.reset();
  }

  return (
    <form className="field" onSubmit={submitText}>
      <input
        name="text"
        required
        aria-label={label}
        placeholder={label}
        {...inputProps}
      />
      <button>{actionLabel}</button>
    </form>
  );
}
