import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollBody} from '../../components/Screen';
import {useText} from '../../languages/useText';

export function CrashScreen({error, onRetry}) {
  const {t} = useText();
  return (
    <Screen
      footer={<Button label={t('common.crashAction')} onPress={onRetry} />}>
      <ScrollBody>
        <EmptyState
          icon={LifeBuoy}
          tone="warning"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}>
          <AppText variant="secondary" selectable style={styles.details}>
            {error.message}
          </AppText>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({details: {textAlign: 'center'}});
