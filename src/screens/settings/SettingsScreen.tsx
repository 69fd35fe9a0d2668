import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PermissionHint } from '../../components/notifications/PermissionHint';
import { OutboxItemSheet } from '../../components/outbox/OutboxItemSheet';
import { OutboxList } from '../../components/outbox/OutboxList';
import { AppearanceRow } from '../../components/settings/AppearanceRow';
import { DraftsSection } from '../../components/settings/DraftsSection';
import { NotificationToggles } from '../../components/settings/NotificationToggles';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import {
  Icon,
  LargeHeader,
  ListCard,
  ListRow,
  Screen,
  Section,
  useSheet,
} from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import { layout } from '../../theme';

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const itemSheet = useSheet<string>();
  const { requestSignOut, sheetProps } = useSignOut();

  return (
    <Screen>
      <LargeHeader title={t('settings.title')} />
      <OutboxList header={<ProfileCard />} onPressItem={itemSheet.open}>
        <View style={styles.sections}>
          <DraftsSection />
          <Section title={t('settings.notify.title')}>
            <PermissionHint />
            <NotificationToggles />
          </Section>
          <ListCard>
            <AppearanceRow />
            <ListRow
              title={t('settings.diagnostics.title')}
              hasChevron
              onPress={() => navigation.navigate('Diagnostics')}
            />
            <ListRow
              title={t('common.signOut')}
              titleColor="danger"
              titleWeight="semibold"
              trailing={<Icon name="log-out-outline" color="danger" />}
              onPress={requestSignOut}
            />
          </ListCard>
        </View>
      </OutboxList>
      <OutboxItemSheet
        itemId={itemSheet.value}
        isVisible={itemSheet.isVisible && isFocused}
        onClose={itemSheet.close}
      />
      <SignOutSheet
        {...sheetProps}
        isVisible={sheetProps.isVisible && isFocused}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { gap: layout.cardGap },
});
