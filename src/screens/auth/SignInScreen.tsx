import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionBar, Button, Callout, Screen, Text } from '../../components/ui';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOutboxItems } from '../../store/selectors';
import { spacing } from '../../theme';
import { Introduction } from './Introduction';
import { SignInProblem } from './SignInProblem';
import { useSignIn } from './useSignIn';

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { status, signIn } = useSignIn();
  const session = useAppSelector(state => state.session);
  const unsentCount = useAppSelector(selectOutboxItems).length;
  const isExpired = session.status === 'expired';

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Introduction areFeaturesShown={!isExpired} />
        {isExpired && (
          <Callout
            icon="time-outline"
            title={t('auth.expired.title')}
            message={
              session.profile && unsentCount > 0
                ? t('auth.expired.unsent', {
                    count: unsentCount,
                    name: session.profile.displayName,
                  })
                : t('auth.expired.message')
            }
          />
        )}
      </ScrollView>
      <ActionBar isTransparent>
        <SignInProblem hasFailed={status === 'failed'} />
        <Button
          icon="business-outline"
          label={t('auth.signIn')}
          isBusy={status === 'busy'}
          onPress={signIn}
        />
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          style={styles.footnote}
        >
          {t('auth.staffOnly')}
        </Text>
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footnote: { marginTop: spacing.xs },
});
