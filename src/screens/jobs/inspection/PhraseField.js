import Plus from 'lucide-react-native/icons/plus';
import {Chip, ChipRow} from '../../../components/Chips';
import {TextField} from '../../../components/TextField';
import {useValidatedText} from '../workspace/useValidatedText';

const CARD_PADDING = 14;

/**
 * Autosaved text inside a card, with one-tap insertions. Each of `phraseRows` is
 * `{phrases: [{label, text}], append(currentText, phraseText)}`.
 */
export function PhraseField({
  label,
  placeholder,
  phraseRows,
  schema,
  value,
  invalidText,
  onChange,
  onInvalidText,
}) {
  const input = useValidatedText({
    schema,
    value,
    invalidText,
    onValue: onChange,
    onInvalidText,
  });

  function insertPhrase(append, phrase) {
    input.changeText(append(input.text, phrase.text));
    input.flushText();
  }

  return (
    <>
      <TextField
        multiline
        label={label}
        placeholder={placeholder}
        error={input.error}
        value={input.text}
        onChangeText={input.changeText}
        onBlur={input.flushText}
      />
      {phraseRows.map(({phrases, append}) => (
        <ChipRow key={phrases[0].label} bleed={CARD_PADDING}>
          {phrases.map(phrase => (
            <Chip
              key={phrase.label}
              icon={Plus}
              label={phrase.label}
              onPress={() => insertPhrase(append, phrase)}
            />
          ))}
        </ChipRow>
      ))}
    </>
  );
}
