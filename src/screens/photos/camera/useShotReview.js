import {useNavigation} from '@react-navigation/native';

/**
 * Returns `reviewPhoto(owner)`, which replaces the camera with the editor. It does
 * nothing when the user has left the camera while the photo was being saved.
 */
export function useShotReview() {
  const navigation = useNavigation();
  return function reviewPhoto(owner) {
    if (navigation.isFocused()) {
      navigation.replace('PhotoEditor', {owner});
    }
  };
}
