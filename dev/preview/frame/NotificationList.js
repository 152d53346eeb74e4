import {format} from 'date-fns/format';

export function NotificationList({title, notifications, onPress}) {
  const sortedNotifications = notifications.toSorted(
    (first, second) => first.timestamp - second.timestamp,
  );
  return (
    <section>
      <h2>
        {title} · {notifications.length}
      </h2>
      <div className="notifications">
        {sortedNotifications.map(notification => (
          <button
            key={`${notification.id}-${notification.timestamp}`}
            onClick={() => onPress(notification.id)}>
            <span>{format(notification.timestamp, 'yyyy-MM-dd HH:mm')}</span>
            {notification.title}
            <span>{notification.body}</span>
          </button>
        ))}
      </div>
    </section>
  );
}
