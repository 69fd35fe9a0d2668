import { useEffect, useState, type ReactElement } from 'react';
import { PHONE_SIZE } from '../../fakes/display';
import type { PreviewDevice } from '../services/device';
import { DeviceSection } from './DeviceSection';
import { UserSections } from './UserSections';

export const PreviewPage = (): ReactElement => {
  const [device, setDevice] = useState<PreviewDevice>();
  const [launchCount, setLaunchCount] = useState(1);
  useEffect(() => {
    function handleDeviceStart({ detail }: CustomEvent<PreviewDevice>): void {
      setDevice(detail);
    }

    addEventListener('devicestart', handleDeviceStart);
    return () => removeEventListener('devicestart', handleDeviceStart);
  }, []);

  return (
    <main>
      <iframe
        key={launchCount}
        className="phone-frame"
        title="Phone"
        src={`/phone${location.search}`}
        {...PHONE_SIZE}
      />
      <aside aria-label="Preview controls">
        <header>
          <img src="/logo.svg" alt="" />
          <h1>Placard</h1>
          <p>Development preview</p>
        </header>
        {device && (
          <div className="sections">
            <DeviceSection
              device={device}
              onRestart={() => setLaunchCount(launchCount + 1)}
            />
            <UserSections device={device} />
          </div>
        )}
      </aside>
    </main>
  );
};
