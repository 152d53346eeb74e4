import {StyleSheet} from 'react-native';
import {ScrollBody} from '../../../components/Screen';
import {SPACING} from '../../../theme/metrics';

export function SegmentBody(props) {
  return <ScrollBody style={styles.content} {...props} />;
}

const styles = StyleSheet.create({content: {paddingTop: SPACING.md}});
