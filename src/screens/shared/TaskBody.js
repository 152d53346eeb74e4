import {StyleSheet, View} from 'react-native';

/** A screen's body, which takes no touches while the work in its footer runs. */
export function TaskBody({isRunning, children}) {
  return (
    <View style={[styles.body, isRunning && styles.inactive]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  inactive: {opacity: 0.5, pointerEvents: 'none'},
});
