import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createSearchKey, filterBySearch} from '../domain/searchText';
import {useText} from '../languages/useText';
import {SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import {RowGroup} from './Card';
import {GroupedList} from './GroupedList';
import {ListRow} from './ListRow';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';

const getSearchKey = option =>
  option.searchKey ?? createSearchKey([option.title, option.subtitle]);

/**
 * Picks from `options`: `[{id, title, subtitle, badge, searchKey}]`. Each press
 * calls `onSelect(id)`, and closes the sheet unless `isMultiple` is set.
 * `addAction` (`{label, onPress}`) is the row that adds a new option.
 * `placeholder` shows while `options` is undefined.
 */
export function PickerSheet({
  title,
  options,
  placeholder,
  selectedIds = [],
  isMultiple = false,
  isSearchable = false,
  addAction,
  onSelect,
  onClose,
}) {
  const {t} = useText();
  const colors = useColors();
  const [query, setQuery] = useState('');

  function renderOption({id, title: optionTitle, subtitle, badge}) {
    const isSelected = selectedIds.includes(id);
    const Mark = isSelected ? CircleCheck : Circle;
    const selectOption = () => {
      if (!isMultiple) {
        onClose();
      }
      onSelect(id);
    };
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={optionTitle}
        subtitle={subtitle}
        badge={badge}
        trailing={
          <Mark size={24} color={isSelected ? colors.accent : colors.border} />
        }
        onPress={selectOption}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall={isSearchable}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={onClose} />
      }>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} />
        </View>
      )}
      {options ? (
        <GroupedList
          sections={[{items: filterBySearch(options, query, getSearchKey)}]}
          renderRow={renderOption}
          header={
            addAction && (
              <RowGroup>
                <ListRow
                  icon={Plus}
                  title={addAction.label}
                  titleColor="accent"
                  onPress={addAction.onPress}
                />
              </RowGroup>
            )
          }
          empty={
            query ? (
              <AppText color="textMuted" style={styles.empty}>
                {t('common.noMatches', {query})}
              </AppText>
            ) : null
          }
        />
      ) : (
        placeholder
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  empty: {padding: SPACING.xl, textAlign: 'center'},
});
