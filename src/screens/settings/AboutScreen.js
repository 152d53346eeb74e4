import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Droplets from 'lucide-react-native/icons/droplets';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import {packages} from '../../assets/licenses.json';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card, RowGroup} from '../../components/Card';
import {Header} from '../../components/Header';
import {IconTile} from '../../components/IconTile';
import {Illustration} from '../../components/Illustration';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {LegalLinks} from '../subscription/LegalLinks';

const TOPIC_ICONS = {device: Smartphone, cloud: CloudOff, disclaimer: Scale};

export function AboutScreen() {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScrollBody>
        <View style={styles.identity}>
          <Illustration icon={Droplets} />
          <AppText variant="title">{t('about.name')}</AppText>
          <AppText variant="secondary" style={styles.tagline}>
            {t('about.tagline')}
          </AppText>
          <Badge label={t('about.version', {version})} />
        </View>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Card key={topic} style={styles.topic}>
            <View style={styles.topicHeading}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="label" style={styles.topicTitle}>
                {t(`about.topic.${topic}`)}
              </AppText>
            </View>
            <AppText variant="secondary">
              {t(`about.explanation.${topic}`)}
            </AppText>
          </Card>
        ))}
        <RowGroup>
          <ListRow
            icon={ScrollText}
            title={t('about.licenses')}
            subtitle={t('about.licenseCount', {packageCount: packages.length})}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs},
  tagline: {marginBottom: SPACING.xs, textAlign: 'center'},
  topic: {gap: SPACING.sm},
  topicHeading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  topicTitle: {flex: 1},
});
