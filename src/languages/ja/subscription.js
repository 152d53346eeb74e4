export default {
  subscription: {
    title: 'ご利用プラン',
    plan: {free: '無料プラン', pro: 'タンカルテ Pro', lapsed: '契約終了'},
    planSummary: {
      free: '物件{{limit}}件までの事業者向けです。',
      pro: '物件・顧客・貯水槽・従事者・機械器具を無制限に登録できます。',
      lapsed:
        'データは削除されていません。{{limit}}件を超える物件の追加のみ制限されます。',
    },
    fact: {expiresAt: '契約期限', checkedAt: '最終確認日'},
    usage: {
      property: '物件 {{used}} / {{limit}}件',
      client: '顧客 {{used}} / {{limit}}件',
      tank: '貯水槽 {{used}} / {{limit}}基',
      worker: '従事者 {{used}} / {{limit}}名',
      equipment: '機械器具 {{used}} / {{limit}}台',
    },
    limitReached: {
      property: '無料で登録できる物件は{{limit}}件までです',
      client: '無料で登録できる顧客は{{limit}}件までです',
      tank: '無料で登録できる貯水槽は{{limit}}基までです',
      worker: '無料で登録できる従事者は{{limit}}名までです',
      equipment: '無料で登録できる機械器具は{{limit}}台までです',
    },
    recordType: {
      property: '物件',
      client: '顧客',
      tank: '貯水槽',
      worker: '従事者',
      equipment: '機械器具',
    },
    headline: 'すべての物件をこの1台で',
    freeColumn: '無料',
    proColumn: 'Pro',
    unlimited: '無制限',
    alwaysFreeTitle: 'ずっと無料',
    alwaysFree:
      '作業記録・写真・薬品・水質・PDF報告書・通知・バックアップ。契約が終了してもデータは削除されません。',
    choosePlan: 'プランを選択',
    period: {monthly: '月額', annual: '年額'},
    priceUnit: {monthly: '1か月ごと', annual: '1年ごと'},
    renewalTerms:
      '料金はストアのアカウントに請求されます。期間終了の24時間前までにストアで解約しない限り、同じ料金で自動更新されます。',
    buy: '購入する',
    waitingForStore: 'ストアの応答を待っています',
    restore: '購入を復元',
    seePlans: 'プランを見る',
    manage: '契約を管理',
    manageHint: 'ストアで変更・解約',
    welcome: 'タンカルテ Pro が有効になりました。ありがとうございます。',
    outcome: {
      pending:
        'お支払いまたは承認を待っています。ストアで確認され次第、Proが有効になります。',
      nothing_to_restore:
        'このストアのアカウントには、復元できる有効な契約がありません。',
      restored: '契約を復元しました。',
    },
  },
  legal: {
    terms: {
      title: '利用規約',
      sections: {
        purpose: {
          heading: '本アプリの目的',
          text: 'タンカルテは、貯水槽清掃を記録し、建物所有者向けの作業報告書を作成するアプリです。建築物衛生法に基づく公的な判断、事業者の安全管理義務、自治体への届出に代わるものではありません。記録および提出する内容の責任は利用者が負います。',
        },
        payment: {
          heading: 'お支払いと更新',
          text: 'タンカルテ Pro は月額または年額の定期購入です。購入の確定時に App Store または Google Play のアカウントに請求されます。期間終了の24時間前までに解約しない限り、同じ期間で自動更新されます。',
        },
        cancellation: {
          heading: '解約と返金',
          text: 'ストアの定期購入の設定からいつでも解約できます。アプリを削除しても解約にはなりません。解約後もお支払い済みの期間の終了までご利用いただけます。返金は各ストアの規定に従います。',
        },
        records: {
          heading: '記録の取り扱い',
          text: '記録は利用者に帰属し、契約終了後も閲覧・出力できます。記録はこの端末にのみ保存されるため、定期的にバックアップしてください。通知は端末の設定により遅れることがあります。',
        },
      },
    },
    privacy: {
      title: 'プライバシーポリシー',
      sections: {
        storage: {
          heading: 'データは端末内にのみ保存',
          text: '記録・写真・報告書はこの端末に保存され、端末のクラウドバックアップの対象外です。利用者が共有または書き出しをしたときにのみ端末の外へ出ます。アカウント・広告・利用状況の解析はありません。',
        },
        purchases: {
          heading: '購入について',
          text: '料金の表示、購入、契約状況の確認のためにのみ App Store または Google Play と通信します。送信するのは購入情報のみで、本アプリがお支払い情報を取得することはありません。',
        },
        permissions: {
          heading: 'カメラ・写真・通知',
          text: 'カメラと選択した写真は記録のためにのみ使用し、写真の位置情報は削除します。通知は端末内で予約されます。',
        },
        deletion: {
          heading: 'データの削除',
          text: 'アプリ内で記録を削除できます。アプリを削除すると、すべてのデータが消去されます。書き出したファイルは保存先に残ります。',
        },
      },
    },
  },
  errors: {
    store_unavailable:
      'ストアに接続できません。通信状況を確認して、もう一度お試しください。記録と報告書の作成は接続がなくても使えます。',
    purchase_failed:
      'ストアで手続きが受け付けられませんでした。アカウントとお支払い方法を確認して、もう一度お試しください。',
  },
};
