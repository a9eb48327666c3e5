import { isDay } from '../../src/utils/dates.js';

/** The browser's date input, which stays in the page as the calendar does on iOS. */
export default function DatePickerStandIn({ day, label, onChange, onClose }) {
  return (
    <input
      type="date"
      autoFocus
      aria-label={label}
      defaultValue={day}
      onChange={({ target }) => isDay(target.value) && onChange(target.value)}
      onKeyDown={({ key }) => ['Enter', 'Escape'].includes(key) && onClose()}
      style={{ minHeight: 48, padding: '0 12px', fontSize: 16 }}
    />
  );
}
