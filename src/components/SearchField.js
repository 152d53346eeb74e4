import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {useText} from '../languages/useText';
import {SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeContext';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';

export function SearchField({value, onChangeText, ...inputProps}) {
  const {t} = useText();
  const colors = useColors();
  return (
    <InputBox
      role="searchbox"
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Search size={20} color={colors.textMuted} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear')}
            color="textMuted"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({clear: {marginRight: -SPACING.md}});
