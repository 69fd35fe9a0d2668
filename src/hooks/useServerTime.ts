import { useEffect, useState } from 'react';
import { useServices } from '../context/RuntimeContext';
import { useAppSelector } from './storeHooks';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useServerTime(intervalMs: number = 60_000): number {
  const { clock, lifecycle } = useServices();
  const offsetMs = useAppSelector(state => state.clock.offsetMs);
  const [deviceTime, setDeviceTime] = useState(() => clock.getTime());
  const [previousOffsetMs, setPreviousOffsetMs] = useState(offsetMs);

  // A new offset means that the device's clock was changed.
  if (offsetMs !== previousOffsetMs) {
    setPreviousOffsetMs(offsetMs);
    setDeviceTime(clock.getTime());
  }

  useEffect(
    () => clock.startTimer(intervalMs, () => setDeviceTime(clock.getTime())),
    [clock, intervalMs, deviceTime],
  );
  useEffect(
    () => lifecycle.onChange(() => setDeviceTime(clock.getTime())),
    [clock, lifecycle],
  );

  return deviceTime + offsetMs;
}
