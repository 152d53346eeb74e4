import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';

/** iOS's picker. It is tinted by the AccentColor asset. */
export function InlineDatePicker({
  mode,
  value,
  language,
  colorScheme,
  onChange,
}) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={language}
      themeVariant={colorScheme}
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

InlineDatePicker.isDialog = false;

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
