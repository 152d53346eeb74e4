import {useMemo} from 'react';
import {FlatList, View} from 'react-native';
import {RADII, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeContext';
import {SectionTitle} from './SectionTitle';

const getItemId = item => item.id;

function flattenSections(sections, getKey) {
  return sections.flatMap(({title, items}) =>
    items.map((item, index) => ({
      key: getKey(item),
      item,
      title: index === 0 ? title : null,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}

/**
 * A virtualized list that draws each of `sections` (`[{title, items}]`) as a
 * card. `header` and `footer` scroll with it, and `empty` shows without items.
 */
export function GroupedList({
  sections,
  renderRow,
  getKey = getItemId,
  header,
  footer,
  empty,
  ...listProps
}) {
  const styles = useStyles();
  const entries = useMemo(
    () => flattenSections(sections, getKey),
    [sections, getKey],
  );
  const renderEntry = ({item: {item, title, isFirst, isLast}}) => (
    <View>
      {title ? <SectionTitle style={styles.title}>{title}</SectionTitle> : null}
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
        ]}>
        {renderRow(item)}
      </View>
    </View>
  );
  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? <View style={styles.block}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.block}>{footer}</View> : null
      }
      ListEmptyComponent={empty}
      {...listProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  block: {gap: SPACING.md, marginBottom: SPACING.md},
  title: {marginBottom: SPACING.sm},
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
