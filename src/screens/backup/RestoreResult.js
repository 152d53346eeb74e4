import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen, ScrollBody} from '../../components/Screen';
import {useText} from '../../languages/useText';
import {ContentCounts} from './ContentCounts';
import {PhotoProblems} from './PhotoProblems';

export function RestoreResult({manifest}) {
  const {t, formatTimestamp} = useText();
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header title={t('restore.title')} />}
      footer={
        <Button label={t('restore.goHome')} onPress={navigation.goBack} />
      }>
      <ScrollBody>
        <EmptyState
          icon={CircleCheck}
          title={t('restore.doneTitle')}
          message={t('restore.doneMessage', {
            date: formatTimestamp(manifest.createdAt),
          })}
        />
        <PhotoProblems manifest={manifest} />
        <Card>
          <ContentCounts counts={manifest.counts} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
