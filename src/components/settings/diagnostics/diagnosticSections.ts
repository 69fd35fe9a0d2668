import type { TFunction } from 'i18next';
import { formatDay, formatTime } from '../../../utils/formatDate';
import { formatByteSize } from '../../../utils/formatNumber';
import { STORAGE_FIELDS } from './storageUsage';
import type { Diagnostics } from './useDiagnostics';

/** Latency alone can produce a smaller offset. */
const CLOCK_TOLERANCE_SECONDS = 10;

interface DiagnosticSection {
  name: 'sync' | 'storage' | 'permissions' | 'about';
  rows: { title: string; value: string | undefined }[];
}

function formatDuration(seconds: number, t: TFunction): string {
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) {
    return t('settings.diagnostics.sync.seconds', { amount: seconds });
  }
  return minutes < 60
    ? t('settings.diagnostics.sync.minutes', { amount: minutes })
    : t('settings.diagnostics.sync.hours', {
        amount: Number((minutes / 60).toFixed(1)),
      });
}

function formatClockOffset(offsetMs: number, t: TFunction): string {
  const seconds = Math.round(Math.abs(offsetMs) / 1000);
  if (seconds < CLOCK_TOLERANCE_SECONDS) {
    return t('settings.diagnostics.sync.clockCorrect');
  }
  return t(
    `settings.diagnostics.sync.${offsetMs > 0 ? 'clockSlow' : 'clockFast'}`,
    {
      duration: formatDuration(seconds, t),
    },
  );
}

export function listDiagnosticSections(
  diagnostics: Diagnostics,
  now: number,
  t: TFunction,
): DiagnosticSection[] {
  const { lastSyncAt, unsentItems, storage, permissions } = diagnostics;
  return [
    {
      name: 'sync',
      rows: [
        {
          title: t('settings.diagnostics.sync.lastSync'),
          value: lastSyncAt
            ? `${formatDay(lastSyncAt, now, t)}, ${formatTime(lastSyncAt)}`
            : t('settings.diagnostics.sync.never'),
        },
        {
          title: t('settings.unsent.title'),
          value: t('settings.diagnostics.sync.changes', {
            count: unsentItems.length,
          }),
        },
        {
          title: t('settings.diagnostics.sync.clock'),
          value: formatClockOffset(diagnostics.clockOffsetMs, t),
        },
      ],
    },
    {
      name: 'storage',
      rows: STORAGE_FIELDS.map(field => ({
        title: t(`settings.diagnostics.storage.${field}`),
        value: storage && formatByteSize(storage[field]),
      })),
    },
    {
      name: 'permissions',
      rows: (['push', 'camera'] as const).map(name => ({
        title: t(`settings.diagnostics.permissions.${name}`),
        value:
          permissions[name] &&
          t(`settings.diagnostics.permissions.${permissions[name]}`),
      })),
    },
    {
      name: 'about',
      rows: [
        ...(['version', 'model', 'operatingSystem'] as const).map(field => ({
          title: t(`settings.diagnostics.about.${field}`),
          value: diagnostics[field],
        })),
        {
          title: t('settings.diagnostics.about.server'),
          value: diagnostics.serverUrl.replace(/^https?:\/\//, ''),
        },
      ],
    },
  ];
}
