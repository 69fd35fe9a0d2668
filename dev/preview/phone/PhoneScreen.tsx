import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../../../App';
import type { Runtime } from '../../../src/runtime/createRuntime';
import { PHONE_INSETS } from '../../fakes/display';
import type { PreviewDevice } from '../services/device';
import { SystemUi } from './SystemUi';

interface PhoneScreenProps {
  device: PreviewDevice;
  runtime: Runtime;
}

export const PhoneScreen = ({
  device,
  runtime,
}: PhoneScreenProps): ReactElement => {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <GestureHandlerRootView>
          <App runtime={runtime} />
        </GestureHandlerRootView>
        <SystemUi device={device} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};
