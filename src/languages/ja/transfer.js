export default {
  csvExport: {
    title: 'CSV書き出し',
    intro:
      'Excelなどで開けるファイルを作成します。写真は含まれず、バックアップの代わりにはなりません。',
    groups: {registers: '台帳', jobs: '作業記録'},
    exportAll: 'すべてZIPで書き出す',
    writing: '書き出しています',
    ready: '保存または共有できます',
  },
  csvImport: {
    title: 'CSV取り込み',
    headline: 'Excelの台帳をそのまま移行',
    intro:
      '顧客・物件・貯水槽をまとめて登録します。登録する前に内容を確認できます。',
    exampleRows: [
      ['物件名', '種別', '前回清掃日'],
      ['○○ビル', '受水槽', '2026/5/10'],
      ['○○ビル', '高置水槽', 'R8.5.10'],
    ],
    steps: {
      arrange: {
        title: '貯水槽1基につき1行',
        message: '列順は自由、必須は物件名のみ',
      },
      save: {
        title: 'CSV形式で保存',
        message: 'Excelで「CSV」形式を選択',
      },
      choose: {
        title: 'ここでファイルを選択',
        message: '{{megabytes}} MB・{{maxRowCount, number}}行まで',
      },
    },
    template: 'ひな形',
    templateHint: '10項目の見出しだけを入れたファイル',
    chooseFile: 'ファイルを選択',
    chooseAnotherFile: '別のファイルを選択',
    activities: {
      reading: 'ファイルを読み込んでいます',
      checking: '内容を確認しています',
      importing: '取り込んでいます',
    },
    failed: '取り込めませんでした',
    nothingChanged: '取り込みが完了するまで、台帳は変更されません。',
    fields: {
      clientName: '顧客名',
      propertyName: '物件名',
      location: '所在地',
      tankName: '水槽名',
      kind: '種別',
      material: '材質',
      capacityM3: '有効容量',
      dimensions: '寸法',
      lastCleanedOn: '前回清掃日',
      contact: '連絡先',
    },
    mappingTitle: '列の割り当て',
    mappingIntro:
      '各項目が入っている列を選びます。選ばない列は取り込みません。',
    headerRow: '見出しの行',
    noHeaderRow: '見出しなし',
    notImported: '取り込まない',
    columnName: '{{letters}}列',
    example: '例：{{text}}',
    showPreview: '内容を確認',
    previewTitle: '取り込み内容の確認',
    rowNumber: '{{rowNumber}}行目',
    rowCount: '{{count}}行',
    columns: '列の割り当て',
    allColumnsRead: 'すべての列を取り込みます',
    ignoredColumns: '対象外：{{columns}}',
    groups: {new: '追加', existing: '登録済み', invalid: '要修正'},
    emptyGroups: {
      new: 'このファイルに追加するデータはありません。',
      existing: '登録済みのデータはありません。',
      invalid: '修正が必要な行はありません。',
    },
    propertyOnly: '物件のみ',
    lastCleaned: '前回清掃 {{date}}',
    counts: {
      client: '顧客{{count}}件',
      property: '物件{{count}}件',
      tank: '貯水槽{{count}}基',
    },
    willAdd: '追加される記録',
    added: '追加した記録',
    cellText: '「{{text}}」',
    defaultKind: '種別が空欄の貯水槽（{{count}}基）の登録先',
    skippedRows: '修正が必要な{{count}}行は対象外です',
    skippedRowsHint:
      'ファイルを修正して、もう一度取り込んでください。二重に登録されることはありません。',
    overLimit: '無料プランの上限を超えます',
    overLimitMessage:
      '取り込むと{{totals}}になりますが、無料プランは{{limits}}までです。すべて取り込むにはプランへの加入が必要です。',
    seePlans: 'プランを見る',
    importRows: '{{count}}行を取り込む',
    done: '取り込みが完了しました',
    doneMessage: '清掃期限はホームに表示されます。',
    showDeadlines: '期限を確認',
  },
  search: {
    placeholder: '名称・住所・報告書番号',
    title: '記録をまとめて検索',
    hint: '顧客・物件・貯水槽を名称や住所で、報告書を番号で探せます。',
    noResults: '見つかりませんでした',
    searchAll: 'すべてから検索',
    groups: {
      all: 'すべて',
      client: '顧客',
      property: '物件',
      tank: '貯水槽',
      job: '作業',
    },
    showMore: {
      client: '顧客をもっと見る',
      property: '物件をもっと見る',
      tank: '貯水槽をもっと見る',
      job: '作業をもっと見る',
    },
    limited: '先頭の{{count}}件を表示しています',
    limitedHint: 'スペースで区切って言葉を足すと絞り込めます。',
    archived: 'アーカイブ済み',
  },
  errors: {
    import_workbook:
      'Excelブック形式のファイルです。Excelの「ファイル」→「名前を付けて保存」で「CSV UTF-8」を選んで保存し、そのファイルを選択してください。',
    import_not_csv:
      'CSV形式ではないか、制御文字を含むファイルです。Excelで「CSV UTF-8」を選んで保存し、そのファイルを選択してください。',
    import_control_character:
      '{{rowNumber}}行目に、表示されない制御文字があります。その行を入力し直すか、ExcelのCLEAN関数で取り除いてください。',
    import_empty: 'ファイルにデータがありません。',
    import_no_rows: '見出しの下にデータの行がありません。',
    import_too_large:
      'ファイルが{{megabytes}} MBを超えています。分割して取り込んでください。',
    import_too_many_rows:
      '{{maxRowCount, number}}行を超えています。分割して取り込んでください。',
    import_invalid_quotes:
      '{{rowNumber}}行目の引用符（"）が正しく閉じていません。その行を修正するか、Excelで保存し直してください。',
    missing_property_column: '物件名が入っている列を選んでください。',
    duplicate_column:
      '「{{column}}」の列が複数あります。取り込む列を選んでください。',
    missing_property:
      '物件名が空欄です。セルの結合は解除し、すべての行に物件名か「〃」を入力してください。',
    extra_cell:
      '見出しよりセルが多い行です。列に見出しを付けるか、カンマを含む文字を引用符で囲んでください。',
    formula_error: 'このセルは表計算ソフトでエラーになっています。',
    unknown_kind:
      '「受水槽」か「高置水槽」のどちらかを、1基につき1行で入力してください。',
    unreadable_capacity:
      '「24」「24㎥」「24000L」のように、桁区切りのない数値を1つ入力してください。',
    unreadable_date: '「2026/5/10」のように、年月日を入力してください。',
    ambiguous_date:
      '複数の読み方ができる日付です。「2026/5/10」や「R8.5.10」の形で入力してください。',
  },
};
