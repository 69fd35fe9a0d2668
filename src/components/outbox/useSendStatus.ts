import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { useAppSelector } from '../../hooks/storeHooks';
import type { OutboxItem } from '../../types/outbox';
import { selectSendStatus, type SendStatus } from './sendStatus';

const SECOND_MS = 1000;

/** Returns the status of `item` and its label, which counts down during a backoff. */
export function useSendStatus(item: OutboxItem): {
  status: SendStatus;
  label: string;
} {
  const { t } = useTranslation();
  const { clock } = useServices();
  const status = useAppSelector(state => selectSendStatus(state, item));
  const retryAt = useAppSelector(({ sync }) =>
    status === 'retrying' ? sync.backoff?.retryAt : undefined,
  );
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(
    () =>
      retryAt ? clock.startTimer(SECOND_MS, incrementTickCount) : undefined,
    [clock, retryAt, tickCount],
  );

  const remainingMs = retryAt ? retryAt - clock.getTime() : 0;
  const seconds = Math.max(1, Math.ceil(remainingMs / SECOND_MS));
  return { status, label: t(`outbox.statuses.${status}`, { seconds }) };
}
