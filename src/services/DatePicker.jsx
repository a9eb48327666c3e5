import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { fromDay, toDay } from '../utils/dates.js';

/**
 * The phone's calendar, open while mounted: a dialog on Android, part of the page on iOS. Both
 * callbacks must be memoised, or Android's dialog jumps back to `day` at each render.
 */
export default function DatePicker({ day, label, confirmLabel, cancelLabel, onChange, onClose }) {
  const pick = useCallback(
    (event, date) => {
      if (Platform.OS === 'android') onClose();
      onChange(toDay(date));
    },
    [onChange, onClose],
  );

  // iOS shows `day` as chosen and reports no tap on it, so an empty field could never take today.
  const takeShownDay = useEffectEvent(() => onChange(day));
  useEffect(() => {
    if (Platform.OS === 'ios') takeShownDay();
  }, []);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale="fr"
      themeVariant="light"
      value={fromDay(day)}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onValueChange={pick}
      onDismiss={onClose}
    />
  );
}
