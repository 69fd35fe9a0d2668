import type { ReactElement } from 'react';
import { notifications } from '../../../src/i18n/en/notifications';
import type { PushMessage } from '../../../src/types/api';
import type { PreviewDevice } from '../services/device';
import { useObservable } from '../useObservable';
import { CurrentTime } from './CurrentTime';

interface HomeScreenProps {
  device: PreviewDevice;
}

/** Covers the app while it is in the background. */
export const HomeScreen = ({ device }: HomeScreenProps): ReactElement => {
  const notices = useObservable(device.push.displayedNotices);

  function openApp(): void {
    device.isForeground.setValue(true);
  }

  function openNotice(notice: PushMessage): void {
    openApp();
    device.push.tapNotice(notice);
  }

  return (
    <div className="home-screen">
      <CurrentTime />
      <div className="notices">
        {[...notices].reverse().map(notice => (
          <button key={notice.noticeId} onClick={() => openNotice(notice)}>
            <img src="/logo.svg" alt="" />
            <strong>{notifications.pushTitle[notice.event]}</strong>
            {notice.reference}
          </button>
        ))}
      </div>
      <button className="app-icon" aria-label="Open Placard" onClick={openApp}>
        <img src="/logo.svg" alt="" />
        Placard
      </button>
    </div>
  );
};
