import {useRef, useState} from 'react';
import {SCREEN_HEIGHTS} from '../controls';
import {ChoiceRows, DateRow} from './ControlRows';
import {
  BILLING_CONTROLS,
  FAULT_CONTROLS,
  PHONE_CONTROLS,
} from './controlSections';
import {NotificationList} from './NotificationList';
import {usePhoneState} from './usePhoneState';

const DATA_LABELS = {
  fresh: 'Fresh install',
  sample: 'Sample firm',
  longNames: 'Long names',
};

export function PreviewPage() {
  const {state, errorMessage, postAction} = usePhoneState();
  const [isInstalling, setIsInstalling] = useState(false);
  const screenRef = useRef(null);
  if (!state) {
    return <p role="alert">{errorMessage}</p>;
  }
  const {controls, pendingNotifications, deliveredNotifications} = state;

  const restartApp = () => screenRef.current.contentWindow.location.reload();
  const pressNotification = id => postAction('press', {id});

  async function installData(data) {
    setIsInstalling(true);
    await postAction('install', {data});
    setIsInstalling(false);
  }

  async function changeControls(changes) {
    await postAction('controls', changes);
    if ('language' in changes || 'now' in changes) {
      restartApp();
    } else if (
      'arePermissionsDenied' in changes ||
      'billingStatus' in changes
    ) {
      // These change outside the app, which then returns to the foreground.
      screenRef.current.contentDocument.dispatchEvent(
        new Event('visibilitychange'),
      );
    }
  }

  const renderRows = rows => (
    <ChoiceRows rows={rows} controls={controls} onChange={changeControls} />
  );

  return (
    <main>
      <div className={controls.width === 320 ? 'phone compact' : 'phone'}>
        <iframe
          ref={screenRef}
          title="Tankarte"
          src={isInstalling ? 'about:blank' : '/app.html'}
          width={controls.width}
          height={SCREEN_HEIGHTS[controls.width]}
        />
      </div>
      <aside>
        <h1>
          Tankarte <span>preview</span>
        </h1>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <section>
          <h2>{isInstalling ? 'Installing…' : 'Replace all data'}</h2>
          <div className="row">
            {Object.entries(DATA_LABELS).map(([data, label]) => (
              <button
                key={data}
                disabled={isInstalling}
                onClick={() => installData(data)}>
                {label}
              </button>
            ))}
          </div>
        </section>
        <section>
          <h2>Phone</h2>
          {renderRows(PHONE_CONTROLS)}
          <DateRow
            clockOffsetMs={controls.clockOffsetMs}
            onChange={changeControls}
          />
          <div className="row">
            <button onClick={restartApp}>Kill and restart the app</button>
          </div>
        </section>
        <section>
          <h2>Faults</h2>
          {renderRows(FAULT_CONTROLS)}
        </section>
        <section>
          <h2>Store</h2>
          {renderRows(BILLING_CONTROLS)}
        </section>
        <NotificationList
          title="Pending notifications"
          notifications={pendingNotifications}
          onPress={pressNotification}
        />
        {deliveredNotifications.length > 0 && (
          <NotificationList
            title="Delivered notifications"
            notifications={deliveredNotifications}
            onPress={pressNotification}
          />
        )}
      </aside>
    </main>
  );
}
