import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, View} from 'react-native';
import {useText} from '../languages/useText';
import {RADII, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeContext';
import {Button} from './Button';
import {RowGroup} from './Card';
import {EmptyState} from './EmptyState';

const PLACEHOLDER_WIDTHS = ['62%', '44%', '54%', '38%'];

export function LoadingState() {
  const {t} = useText();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.loading}>
      <RowGroup>
        {PLACEHOLDER_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={[styles.line, {width}]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

function ErrorState({error, onRetry}) {
  const {t, formatError} = useText();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={formatError(error)}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/**
 * Shows the loading, error or deleted state of an RTK Query result, and
 * otherwise `children(data)`. A refetch keeps the children mounted.
 */
export function QueryView({query, children}) {
  const {t} = useText();
  const styles = useStyles();
  if (query.isError && query.currentData === undefined) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollView>
    );
  }
  if (query.data === undefined) {
    return <LoadingState />;
  }
  if (query.data === null) {
    return (
      <EmptyState icon={FileX} tone="neutral" message={t('errors.not_found')} />
    );
  }
  return children(query.data);
}

const useStyles = createStylesHook(colors => ({
  error: {flexGrow: 1},
  loading: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    backgroundColor: colors.surfacePressed,
  },
  line: {
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfacePressed,
  },
}));
