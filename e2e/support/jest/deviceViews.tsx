import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { DeviceViews } from '../phone/services';

/** Host views that expose their props to queries and to `fireEvent`. */
export const deviceViews: DeviceViews = {
  DatePicker: props => <View testID="date-picker" {...props} />,
  createViewfinder: camera =>
    function Viewfinder({ ref, ...props }) {
      useImperativeHandle(ref, () => camera, []);
      return <View testID="viewfinder" {...props} />;
    },
};
