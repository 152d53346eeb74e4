export default {
  photos: {
    missing: '未撮影',
    noPhoto: '写真なし',
    saving: '保存中',
    numberedStep: '工程{{number}}：{{step}}',
    shootStep: '工程{{number}}を撮影：{{step}}',
    nextSegment: '次へ：薬品',
    notSaved: '保存できませんでした：{{steps}}',
    notSavedMessage: 'もう一度撮影してください。',
    dismiss: 'この通知を閉じる',
    takePhoto: '撮影する',
    chooseFromLibrary: 'ライブラリから選ぶ',
    library: 'ライブラリ',
    defectPhoto: '不良箇所の写真',
    viewDefectPhoto: '不良箇所の写真を表示',
    camera: {
      progress: '工程 {{number}} / {{stepCount}}',
      chooseStep: '工程を選ぶ',
      torch: 'ライト',
      skip: 'スキップ',
      next: '次へ',
      finish: '終了',
      undo: '取消',
      oneMore: 'もう1枚',
      savingStep: '{{step}}を保存中',
      savedStep: '{{step}}を保存',
      lastPhoto: '直前の写真を表示',
      overlay: '清掃前の写真を重ねる',
      overlayHint: '清掃前の写真に構図を合わせてください',
      deniedTitle: 'カメラが許可されていません',
      deniedMessage:
        '端末の設定でカメラを許可するか、ライブラリの写真をお使いください。',
      failedTitle: 'カメラを起動できませんでした',
      failedMessage:
        'カメラを使用中の他のアプリを閉じて再試行するか、ライブラリの写真をお使いください。',
    },
    viewer: {
      position: '{{photoCount}}枚中{{number}}枚目',
      edit: '切り抜き',
      move: '移動',
      moveTitle: '別の工程へ移動',
      addPhoto: 'この工程に写真を追加',
      retake: '撮り直す',
      deleteTitle: 'この写真を削除しますか？',
      deleteMessage: 'この作業から削除され、元に戻せません。',
      deleteAction: '写真を削除',
      missingMessage:
        '写真の記録は残っています。ファイルを含むバックアップから復元できます。',
    },
    editor: {
      title: '切り抜き・回転',
      hint: '四隅を動かして切り抜けます（任意）',
      rotate: '回転',
      reset: '元に戻す',
      keep: 'このまま使う',
      corner: {
        topLeft: '左上の角',
        topRight: '右上の角',
        bottomLeft: '左下の角',
        bottomRight: '右下の角',
      },
    },
    seal: {
      title: '社印',
      hint: '報告書の事業者名の横に印字されます。白い紙に押した印影の写真をお使いください。',
      choose: '印影の画像を選ぶ',
      replace: '差し替え',
      remove: '削除',
      removeTitle: '社印を削除しますか？',
      removeMessage: '完了済みの報告書の社印はそのまま残ります。',
      removeAction: '社印を削除',
    },
  },
  errors: {
    capture_failed: '撮影できませんでした。もう一度お試しください。',
    library_failed:
      'ライブラリを読み込めませんでした。もう一度お試しください。',
    photo_unreadable:
      'このファイルは写真として読み込めないため、保存していません。',
    photo_incomplete:
      '写真を最後まで書き込めなかったため、保存していません。もう一度お試しください。',
    photo_missing: 'この写真のファイルが見つかりません。',
    import_incomplete:
      '{{photoCount}}枚中{{savedCount}}枚のみ保存しました。残りは読み込みまたは書き込みに失敗しました。',
    import_storage_full:
      '空き容量が不足しているため、{{photoCount}}枚中{{savedCount}}枚のみ保存しました。空き容量を増やして、残りを追加してください。',
  },
};
