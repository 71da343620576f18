export const Checkbox = ({ label, isChecked, onChange }) => (
  <label>
    <input
      type="checkbox"
      checked={isChecked}
      onChange={event => onChange(event.target.checked)}
    />{' '}
    {label}
  </label>
);
