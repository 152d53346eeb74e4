import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useAdapters} from '../../hooks/AppContext';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {ColorSchemeContext} from '../../theme/ThemeContext';

/** The platform's date or time picker, shown while it is mounted. Values are `Date`s. */
export function DateTimeDialog({title, mode, initialValue, onSelect, onClose}) {
  const {t, language} = useText();
  const colorScheme = useContext(ColorSchemeContext);
  const {DatePicker} = useAdapters().components;
  const [value, setValue] = useState(initialValue);
  const pickerProps = {mode, value, language, colorScheme, onDismiss: onClose};

  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  if (DatePicker.isDialog) {
    return <DatePicker {...pickerProps} onChange={selectValue} />;
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} onPress={() => selectValue(value)} />
      }>
      <View style={styles.picker}>
        <DatePicker {...pickerProps} onChange={setValue} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center', padding: SPACING.sm},
});
