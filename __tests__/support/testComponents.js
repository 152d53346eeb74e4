import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

/** The native components as plain views whose props a test can read and call. */
export function createTestComponents({camera}) {
  function CameraView({ref, onReady, ...props}) {
    const reportReady = useEffectEvent(() => onReady({hasTorch: true}));
    useImperativeHandle(ref, () => ({capturePhoto: camera.capturePhoto}));
    useEffect(() => reportReady(), []);
    return <View testID="camera-view" {...props} />;
  }

  return {
    CameraView,
    HtmlView: props => <View testID="html-view" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
  };
}
