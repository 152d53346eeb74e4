import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Illustration} from '../../components/Illustration';
import {ScrollBody} from '../../components/Screen';
import {TaskProgress} from '../../components/TaskProgress';
import {useAdapters} from '../../hooks/AppContext';
import {useText} from '../../languages/useText';
import {formatReportError} from './formatReportError';

/** The pages of `report` (from `useReport`), or why they are not there yet. */
export function ReportBody({report}) {
  const text = useText();
  const {t} = text;
  const {HtmlView} = useAdapters().components;

  switch (report.status) {
    case 'done':
      return (
        <HtmlView
          html={report.result.html}
          accessibilityLabel={t('report.preview.pages')}
          style={styles.pages}
        />
      );
    case 'failed':
      return (
        <ScrollBody>
          <EmptyState
            icon={TriangleAlert}
            tone="danger"
            title={t('report.preview.failed')}
            message={formatReportError(report.error, text)}>
            <Button label={t('common.retry')} onPress={report.generateReport} />
          </EmptyState>
        </ScrollBody>
      );
    case 'cancelled':
      return (
        <ScrollBody>
          <EmptyState
            icon={FileText}
            tone="neutral"
            title={t('report.preview.cancelled')}
            message={t('report.preview.cancelledHint')}>
            <Button
              label={t('report.preview.generate')}
              onPress={report.generateReport}
            />
          </EmptyState>
        </ScrollBody>
      );
    default:
      return (
        <ScrollBody style={styles.progress}>
          <View style={styles.illustration}>
            <Illustration icon={FileText} />
          </View>
          <TaskProgress
            title={t('report.preview.generating')}
            message={t('report.preview.generatingHint')}
            fraction={report.progress ?? 0}
            onCancel={report.cancelReport}
          />
        </ScrollBody>
      );
  }
}

const styles = StyleSheet.create({
  pages: {flex: 1},
  progress: {justifyContent: 'center'},
  illustration: {alignItems: 'center'},
});
