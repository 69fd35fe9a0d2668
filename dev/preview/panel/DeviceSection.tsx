import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../../src/services/permissions';
import type { FakePermission } from '../../fakes/permission';
import type { PreviewDevice } from '../services/device';
import { useObservable } from '../useObservable';
import { Section } from './Section';
import { SelectField } from './SelectField';
import { SwitchField } from './SwitchField';

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
};

interface DeviceSectionProps {
  device: PreviewDevice;
  onRestart(): void;
}

export const DeviceSection = ({
  device,
  onRestart,
}: DeviceSectionProps): ReactElement => {
  const pushPermission = useObservable(device.push.permission);
  const cameraPermission = useObservable(device.cameraPermission);

  /** On a phone the user leaves the app to change a permission, and the app reads it on return. */
  function changePermission(
    permission: FakePermission,
    status: PermissionStatus,
  ): void {
    device.isForeground.setValue(false);
    permission.setValue(status);
    device.isForeground.setValue(true);
  }

  return (
    <Section icon="phone-portrait-outline" title="Phone">
      <SwitchField label="Airplane mode" setting={device.isAirplaneMode} />
      <SwitchField label="App in foreground" setting={device.isForeground} />
      <SelectField
        label="Push permission"
        value={pushPermission}
        optionLabels={PERMISSION_LABELS}
        onChange={status => changePermission(device.push.permission, status)}
      />
      <SelectField
        label="Camera permission"
        value={cameraPermission}
        optionLabels={PERMISSION_LABELS}
        onChange={status => changePermission(device.cameraPermission, status)}
      />
      <button onClick={onRestart}>Restart app</button>
    </Section>
  );
};
