import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAdapters} from '../hooks/AppContext';

/** Returns to the target when it is open already, so that no screen stacks on itself. */
function openRoute(navigation, name, params) {
  const {routes} = navigation.getState();
  const route = routes.findLast(each => each.name === name);
  const isOpen =
    route !== undefined &&
    route.params?.id === params.id &&
    route.params?.jobId === params.jobId;
  if (isOpen) {
    navigation.popTo(name, params);
  } else {
    navigation.push(name, params);
  }
}

/** Opens the screen of a tapped notification, whose data is `{route, params: JSON}`. */
export function useNotificationPresses() {
  const {notifications} = useAdapters();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.subscribeToPress(({route, params}) => {
        if (route) {
          openRoute(navigation, route, JSON.parse(params));
        }
      }),
    [navigation, notifications],
  );
}
