export default {
  fileActions: {
    saved: 'ファイルを保存しました。',
    failed: {
      save: '保存できませんでした。保存先の空き容量を確認して、もう一度お試しください。（{{message}}）',
      share:
        '共有できませんでした。もう一度試すか、「保存」を選んでください。（{{message}}）',
    },
  },
  leaveGuard: {
    title: {running: '中止して戻りますか？', unsaved: '保存せずに戻りますか？'},
    message: {
      running: 'この端末の記録は変更されません。',
      unsaved: '作成したファイルは、まだ保存も共有もされていません。',
    },
    confirm: {running: '中止する', unsaved: '保存せずに戻る'},
    stay: 'この画面に残る',
  },
  backup: {
    title: 'バックアップ',
    promptTitle: '記録をバックアップしましょう',
    due: '要実施',
    never: '未実施',
    lastBackup: '前回のバックアップ',
    lastBackupOn: '前回 {{date}}',
    unsavedJobs: '完了した作業{{count}}件が未バックアップです',
    allSaved: '完了した作業はすべて保存済み',
    onlyCopy:
      'タンカルテはクラウドにデータを送らないため、バックアップが唯一の控えです。事務所のパソコン、USBメモリ、お使いのクラウドなど、この端末以外に保管してください。',
    contents: 'バックアップの内容',
    counts: {
      clients: '顧客',
      properties: '物件',
      tanks: '貯水槽',
      jobs: '作業',
      photos: '写真',
      workers: '従事者',
      equipment: '機械器具',
      chemicals: '薬品',
    },
    size: '約{{size}}・端末の空き容量 {{free}}',
    jobCount: '作業{{count}}件',
    create: 'バックアップを作成',
    phase: {
      records: '記録をコピー中',
      archive: 'ファイルを作成中',
      rewrite: '破損した写真を記録中',
    },
    keepOpen: '完了まで、この画面を表示したままお待ちください。',
    failed: '作成できませんでした',
    noSpace:
      '{{required}}の空き容量が必要ですが、端末の空きは{{free}}です。空き容量を増やして、もう一度お試しください。',
    readyTitle: '保存の準備ができました',
    readyMessage: '内容は確認済みです。保存または共有すると完了します。',
    deliveredTitle: 'バックアップ完了',
    deliveredMessage: {
      save: 'この端末内に保存した場合は、別の場所にもコピーしてください。',
      share:
        '送り先に届いたことを確認してください。大きなファイルは時間がかかります。',
    },
    missingPhotos: '写真{{count}}枚のファイルが見つかりません',
    damagedPhotos: '写真{{count}}枚のファイルが破損しています',
    photoProblems: '作成前からある問題です。ほかの記録と写真は復元できます。',
    affectedJobs: '該当する作業',
    moreJobs: 'ほか{{count}}件',
    setAsideTitle: '退避したファイルを書き出す',
    setAsideMessage: '開けなかった記録とその写真',
    setAsideReady: '退避したファイル',
    setAsideReadyMessage:
      '写真はパソコンで開けます。バックアップではないため、復元には使えません。',
  },
  restore: {
    title: '復元',
    introTitle: 'バックアップから復元',
    introMessage: '記録と写真をすべて戻します。\n機種変更にも使えます。',
    steps: {
      choose: 'ファイルを選ぶ',
      chooseDetail: 'タンカルテで作成したZIP',
      compare: 'この端末の内容と比べる',
      compareDetail: '確定までは変更されません',
      replace: '全データを置き換える',
      replaceDetail: '全写真の検証後に実行します',
    },
    choose: 'バックアップファイルを選択',
    opening: 'ファイルを読み込み中…',
    chooseAnother: '別のファイルを選択',
    madeOn: '{{date}} 作成',
    columnPhone: 'この端末',
    columnBackup: '復元後',
    comparison: '{{label}}：この端末 {{phone}}、バックアップ {{backup}}',
    newerJobs: 'このバックアップより後に更新した作業が{{count}}件あります',
    replaceWarning: 'この端末のデータは統合されず、すべて置き換わります。',
    backUpFirst: '先にこの端末をバックアップ',
    start: 'このバックアップを復元',
    confirmTitle: 'すべてのデータを置き換えますか？',
    confirmMessage:
      'この端末の記録と写真はすべて、{{date}}のバックアップに置き換わります。元には戻せません。',
    confirm: 'すべて置き換える',
    phase: {
      extracting: 'バックアップを展開中',
      photos: '写真を確認中',
      replacing: '記録を置き換え中',
    },
    failed: '復元できませんでした。データは元のままです。',
    doneTitle: '復元が完了しました',
    doneMessage: '{{date}}のバックアップを復元しました。',
    goHome: 'ホームへ',
  },
  recovery: {
    title: '記録を開けませんでした',
    unreadable:
      '記録のファイルを読み込めません。データは削除されていません。端末を再起動して、もう一度お試しください。',
    details: '詳細：{{message}}',
    setAside: '退避してやり直す',
    setAsideHelp:
      '解決しない場合は、ファイルを退避してから最新のバックアップを復元してください。ファイルと写真はこの端末に残ります。',
    confirmTitle: '記録を退避しますか？',
    confirmMessage:
      'アプリは空の状態で開き、バックアップを復元できるようになります。現在のファイルと写真は保管され、バックアップ画面から書き出せます。',
    confirm: '退避する',
  },
  errors: {
    archive_incomplete:
      'ファイルを最後まで書き込めませんでした。端末の空き容量を確認して、もう一度お試しください。',
    backup_foreign: 'このファイルはタンカルテのバックアップではありません。',
    backup_truncated:
      'ファイルが途中で切れています。コピーやダウンロードが中断された可能性があります。もう一度コピーしてください。',
    backup_newer:
      '新しいバージョンのタンカルテで作成されたバックアップです。アプリを更新してからお試しください。',
    backup_entry_path: 'バックアップにないはずの項目が含まれています：{{path}}',
    backup_altered:
      'バックアップが破損しているか、書き換えられています（{{path}}）。別のコピーをお試しください。',
    backup_too_large: '{{path}}が上限の{{maxMegabytes}} MBを超えています。',
    backup_too_many_entries:
      'バックアップに含められるファイルは{{maxCount}}個までです。',
    records_missing:
      '記録のファイルが見つからないか、空になっています。写真はこの端末に残っており、何も削除していません。',
    records_newer:
      '新しいバージョンのタンカルテで保存された記録です。アプリを更新してください。',
    records_damaged:
      'この端末の記録が破損しています。アプリを完全に終了して開き直し、記録を退避してから最新のバックアップを復元してください。',
  },
};
