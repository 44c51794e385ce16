interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>(props: FieldProps<Value> & { options: Value[] }) {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function NumberField(props: FieldProps<number> & { step: number }) {
  return (
    <label>
      {props.label}
      <input
        key={props.value}
        type="number"
        step={props.step}
        defaultValue={props.value}
        onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
        onBlur={({ target }) => target.value !== '' && props.onChange(target.valueAsNumber)}
      />
    </label>
  );
}
