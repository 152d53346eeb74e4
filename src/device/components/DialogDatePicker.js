import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

/** Android's picker. The dialog follows the phone's language and theme. */
export function DialogDatePicker({mode, value, onChange, onDismiss}) {
  // The library's component reopens the dialog, and resets the selection,
  // whenever a callback changes identity.
  const handleChange = useEffectEvent((event, date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: true,
      onValueChange: handleChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

DialogDatePicker.isDialog = true;
