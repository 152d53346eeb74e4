import Archive from 'lucide-react-native/icons/archive';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {normalizeSearchText} from '../../../domain/searchText';
import {useText} from '../../../languages/useText';
import {useCountDependentsQuery} from '../../../store/registersApi';
import {SPACING} from '../../../theme/metrics';

/**
 * Confirms a deletion. A record with jobs needs a typed word. Without
 * `onArchive` the sheet does not offer archiving instead.
 */
export function DeleteSheet({type, id, name, onDelete, onArchive, onClose}) {
  const {t} = useText();
  const query = useCountDependentsQuery({type, id});
  const [typedText, setTypedText] = useState('');
  const word = t('registers.deletion.word');
  const isConfirmed =
    query.data?.jobCount === 0 ||
    normalizeSearchText(typedText) === normalizeSearchText(word);

  const renderConsequences = ({jobCount, photoCount}) => (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}>
      <AppText color="textMuted">
        {t(`registers.deletion.message.${type}`)}
      </AppText>
      {jobCount > 0 && (
        <Notice
          tone="danger"
          title={t('registers.deletion.counts', {
            jobs: t('registers.count.job', {count: jobCount}),
            photos: t('common.photoCount', {count: photoCount}),
          })}
          message={t('registers.deletion.retention')}
        />
      )}
    </ScrollView>
  );

  // The field is in the footer, which the keyboard never covers.
  const footer = (
    <>
      {query.data?.jobCount > 0 && (
        <TextField
          label={t('registers.deletion.typeWord', {word})}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Button
        variant="danger"
        label={t('registers.deletion.confirm')}
        isDisabled={!isConfirmed}
        onPress={onDelete}
      />
      {onArchive && (
        <Button
          variant="secondary"
          icon={Archive}
          label={t('registers.deletion.archiveInstead')}
          onPress={onArchive}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t('registers.deletion.title', {name})}
      footer={footer}
      onClose={onClose}>
      <QueryView query={query}>{renderConsequences}</QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
