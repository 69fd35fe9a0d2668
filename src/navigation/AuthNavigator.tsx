import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/storeHooks';
import { NoAccessScreen } from '../screens/auth/NoAccessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { UpdateRequiredScreen } from '../screens/auth/UpdateRequiredScreen';
import type { RootState } from '../store/createStore';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackParamList } from './routes';
import { SignedInNavigator } from './SignedInNavigator';

type AuthParamList = {
  SignIn: undefined;
  NoAccess: undefined;
  UpdateRequired: undefined;
  SignedIn: NavigatorScreenParams<StackParamList>;
};

const Stack = createNativeStackNavigator<AuthParamList>();

const SCREENS = {
  SignIn: SignInScreen,
  NoAccess: NoAccessScreen,
  UpdateRequired: UpdateRequiredScreen,
  SignedIn: SignedInNavigator,
};

const LINKING: LinkingOptions<AuthParamList> = {
  prefixes: ['placard://'],
  filter: url => url.startsWith('placard://cases/'),
  config: {
    screens: {
      SignedIn: {
        initialRouteName: 'Tabs',
        screens: { CaseDetail: 'cases/:caseId' },
      },
    },
  },
};

function selectRouteName({ session, sync }: RootState): keyof AuthParamList {
  if (sync.isUpdateRequired) {
    return 'UpdateRequired';
  }
  if (session.status === 'noAccess') {
    return 'NoAccess';
  }
  return session.status === 'signedIn' ? 'SignedIn' : 'SignIn';
}

/** Holds only the route that the session's state allows, so no other can be reached. */
export const AuthNavigator = (): ReactElement => {
  const routeName = useAppSelector(selectRouteName);
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme} linking={LINKING}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'fade' }}
        screenLayout={renderScreenLayout}
        // Opens a case link that arrived before sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        <Stack.Screen name={routeName} component={SCREENS[routeName]} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
