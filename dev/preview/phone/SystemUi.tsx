import type { ReactElement } from 'react';
import { PHONE_INSETS } from '../../fakes/display';
import { Icon } from '../Icon';
import type { PreviewDevice } from '../services/device';
import { useObservable } from '../useObservable';
import { CurrentTime } from './CurrentTime';
import { HomeScreen } from './HomeScreen';
import { SystemSheet } from './SystemSheet';

interface SystemUiProps {
  device: PreviewDevice;
}

/** Everything that the operating system draws over the app. */
export const SystemUi = ({ device }: SystemUiProps): ReactElement => {
  const isAirplaneMode = useObservable(device.isAirplaneMode);
  const isForeground = useObservable(device.isForeground);
  const message = useObservable(device.systemMessage);
  const sheetContent = useObservable(device.systemSheet);

  function closeSheet(): void {
    device.systemSheet.setValue(null);
    sheetContent?.onClose?.();
  }

  return (
    <div className="system-ui">
      {sheetContent && <SystemSheet {...sheetContent} onClose={closeSheet} />}
      {!isForeground && <HomeScreen device={device} />}
      {message && (
        <div
          key={message}
          className="system-message"
          onAnimationEnd={() => device.systemMessage.setValue(null)}
        >
          <p>{message}</p>
        </div>
      )}
      <div
        className="status-bar"
        style={{ height: PHONE_INSETS.top }}
        aria-hidden
      >
        <CurrentTime />
        {!isAirplaneMode && <Icon name="cellular" />}
        <Icon name={isAirplaneMode ? 'airplane' : 'wifi'} />
        <Icon name="battery-full" />
      </div>
      <div className="home-indicator" />
    </div>
  );
};
