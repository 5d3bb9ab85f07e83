/** `options` maps each label to its value. */
export default function Select({
  label,
  options,
  value,
  fallbackLabel,
  onChange,
}) {
  const labels = Object.keys(options);
  const selectedLabel = labels.find(key => options[key] === value);

  return (
    <label className="field">
      {label}
      <select
        value={selectedLabel ?? fallbackLabel}
        onChange={event => onChange(options[event.target.value])}>
        {!selectedLabel && <option disabled>{fallbackLabel}</option>}
        {labels.map(key => (
          <option key={key}>{key}</option>
        ))}
      </select>
    </label>
  );
}
