const LONG_NAME_SUFFIXES = {
  en: ' International Residence Tower East Wing',
  ja: 'インターナショナルレジデンスタワー東館管理組合法人第二期工区事務所棟',
};
const LONG_NAME_LENGTH = 40;

/** Returns `getText(english, japanese)` and `getName`, which pads to 40 characters on request. */
export function createSampleTexts({language, hasLongNames}) {
  const getText = (english, japanese) =>
    language === 'ja' ? japanese : english;
  const getName = (english, japanese) =>
    (
      getText(english, japanese) +
      (hasLongNames ? LONG_NAME_SUFFIXES[language] : '')
    )
      .slice(0, LONG_NAME_LENGTH)
      .trim();
  return {getText, getName};
}
