import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen, ScrollBody} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {NAME_MAX_LENGTH} from '../../domain/validation';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {SEARCH_TYPES, SearchResults} from './SearchResults';

export function SearchScreen({navigation}) {
  const {t} = useText();
  const [text, setText] = useState('');
  const [selectedType, setSelectedType] = useState('all');
  const query = text.trim();

  const header = (
    <View style={styles.header}>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.field}>
          <SearchField
            autoFocus
            maxLength={NAME_MAX_LENGTH}
            placeholder={t('search.placeholder')}
            value={text}
            onChangeText={setText}
          />
        </View>
      </View>
      <ChipRow>
        {['all', ...SEARCH_TYPES].map(type => (
          <Chip
            key={type}
            label={t(`search.groups.${type}`)}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen header={header}>
      {query === '' ? (
        <ScrollBody>
          <EmptyState
            icon={Search}
            title={t('search.title')}
            message={t('search.hint')}
          />
        </ScrollBody>
      ) : (
        <SearchResults
          key={selectedType}
          query={query}
          selectedType={selectedType}
          onSelectType={setSelectedType}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  bar: {flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.lg},
  field: {flex: 1},
});
