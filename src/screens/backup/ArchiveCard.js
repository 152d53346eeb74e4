import FileArchive from 'lucide-react-native/icons/file-archive';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';

export function ArchiveCard({title, fileName, byteSize}) {
  const {formatByteCount} = useText();
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={FileArchive} />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary">{fileName}</AppText>
          <AppText variant="secondary">{formatByteCount(byteSize)}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
