import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDiagnosticReport } from '../../components/settings/diagnostics/diagnosticReport';
import { listDiagnosticSections } from '../../components/settings/diagnostics/diagnosticSections';
import { HelpTopics } from '../../components/settings/diagnostics/HelpTopics';
import { ReachabilityCard } from '../../components/settings/diagnostics/ReachabilityCard';
import { useDiagnostics } from '../../components/settings/diagnostics/useDiagnostics';
import {
  ActionBar,
  Button,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
} from '../../components/ui';
import { useUserSession } from '../../context/UserSessionContext';
import { useShowToast } from '../../hooks/storeHooks';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useServerTime } from '../../hooks/useServerTime';
import { refreshCache } from '../../sync/cache/refreshCache';

export const DiagnosticsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const session = useUserSession();
  const showToast = useShowToast();
  const now = useServerTime();
  const diagnostics = useDiagnostics();
  const { system } = session.services;

  const refreshDiagnostics = (): Promise<void> => refreshCache(session);

  const shareReport = (): Promise<void> =>
    system.shareText(formatDiagnosticReport(diagnostics, now)).catch(() =>
      showToast({
        messageKey: 'settings.diagnostics.shareError',
        tone: 'error',
      }),
    );

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => system.openAppSettings().catch(session.reportError),
  };

  return (
    <Screen>
      <StackHeader
        title={t('settings.diagnostics.title')}
        onBack={closeScreen}
      />
      <ScrollBody onRefresh={refreshDiagnostics}>
        <ReachabilityCard
          reachability={diagnostics.reachability}
          onRefresh={refreshDiagnostics}
        />
        <HelpTopics />
        {listDiagnosticSections(diagnostics, now, t).map(({ name, rows }) => (
          <Section
            key={name}
            title={t(`settings.diagnostics.${name}.title`)}
            action={name === 'permissions' ? settingsAction : undefined}
          >
            <ListCard>
              {rows.map(({ title, value = '–' }) => (
                <ListRow
                  key={title}
                  title={title}
                  value={value}
                  aria-label={`${title}, ${value}`}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollBody>
      <ActionBar hint={t('settings.diagnostics.shareHint')}>
        <Button
          icon="share-outline"
          label={t('settings.diagnostics.share')}
          onPress={shareReport}
        />
      </ActionBar>
    </Screen>
  );
};
