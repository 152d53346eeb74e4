export default {
  settings: {
    section: {
      data: 'データ',
      display: '表示',
    },
    firmProfile: '自社情報',
    firmProfileHint: '報告書の社名・住所・社印',
    restore: 'バックアップから復元',
    restoreHint: '端末のデータを置き換え',
    csvImport: 'CSVの取り込み',
    csvImportHint: '表計算ソフトの台帳を登録',
    csvExport: 'CSVの書き出し',
    csvExportHint: '台帳と作業記録を表計算ソフトへ',
    periodExport: '期間の記録を出力',
    periodExportHint: '作業台帳と報告書をZIPに',
    preference: {
      language: '言語',
      reportLanguage: '報告書の言語',
      theme: 'テーマ',
    },
    option: {
      system: '端末の設定に合わせる',
      app: 'アプリの言語に合わせる',
      en: 'English',
      ja: '日本語',
      light: 'ライト',
      dark: 'ダーク',
    },
  },
  reminderSettings: {
    title: '期限の通知',
    hint: '何日前に知らせるかを設定',
    introduction: '通知は朝9時にまとめて届きます。',
    stages: '通知のタイミング',
    off: '通知しない',
    daysBefore: '{{days}}日前',
    onDueDate: '期限当日',
    otherOffset: 'その他の日数',
    dayUnit: '日前',
    useDefaults: '初期設定に戻す',
    scheduled: '予約済みの通知（{{scheduledCount}}件）',
    nothingScheduled: '予約済みの通知はありません',
    nothingScheduledHint:
      '通知が許可されていて、これから通知日を迎える期限があると、ここに表示されます。',
    mergeNote:
      '端末に予約できる通知の数には上限があります。期限が多い場合、先の通知はまとめて早めに届きます（遅れることはありません）。アプリを開くたびに、近い通知から本来の日付に戻ります。',
  },
  about: {
    title: 'このアプリについて',
    name: 'タンカルテ',
    tagline: '貯水槽清掃の記録と報告書',
    version: 'バージョン {{version}}',
    topic: {
      device: 'データは端末内に保存',
      cloud: 'クラウド保存はオフ',
      disclaimer: '免責事項',
    },
    explanation: {
      device:
        '記録や写真が端末の外に出るのは、共有や書き出しを行ったときだけです。アカウント、広告、利用状況の収集はありません。通信はサブスクリプションに関するストアとのやり取りのみで、送るのは購入情報だけです。',
      cloud:
        'このアプリのデータは、iCloudやGoogleのバックアップに含まれません。端末を紛失した場合、ご自身で作成したバックアップが唯一の控えになります。',
      disclaimer:
        'タンカルテは記録を補助するアプリであり、建築物衛生法に基づく公的な判断に代わるものではありません。報告書は清掃業者から建物の所有者へ提出する書類で、自治体への届出様式ではありません。',
    },
    licenses: 'オープンソースライセンス',
    licenseCount: 'ライブラリとフォント {{packageCount}}件',
    licenseNote:
      '各ライブラリのソースコードは、記載の名前とバージョンでnpmjs.comから入手できます。',
    noLicenseText:
      'このパッケージは{{license}}ライセンスで公開されており、ライセンス文は同梱されていません。',
  },
  errors: {
    too_many_stages: '選べるのは{{maxCount}}件までです。',
  },
};
