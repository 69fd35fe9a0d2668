import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { UserSessionContext } from '../context/UserSessionContext';
import { useAppSelector } from '../hooks/storeHooks';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AddNoteScreen } from '../screens/cases/AddNoteScreen';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { CameraScreen } from '../screens/documents/CameraScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { UploadScreen } from '../screens/documents/UploadScreen';
import { DiagnosticsScreen } from '../screens/settings/DiagnosticsScreen';
import { FilteredCasesScreen } from '../screens/team/FilteredCasesScreen';
import { canViewDashboard } from '../utils/roles';
import { renderScreenLayout } from './renderScreenLayout';
import { renderStackLayout } from './renderStackLayout';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export const SignedInNavigator = (): ReactElement | null => {
  const userSession = useRuntime().session.getUserSession();
  const isMotionReduced = useReducedMotion();
  const role = useAppSelector(state => state.session.profile?.role);
  if (!userSession || !role) {
    return null;
  }

  const animation = isMotionReduced ? 'fade' : 'default';
  const formOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
  } as const;

  return (
    <UserSessionContext value={userSession}>
      <QueryClientProvider client={userSession.queryClient}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation }}
          screenLayout={renderScreenLayout}
          layout={renderStackLayout}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
          <Stack.Screen
            name="AddNote"
            component={AddNoteScreen}
            options={formOptions}
          />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="Upload" component={UploadScreen} />
          <Stack.Screen
            name="Camera"
            component={CameraScreen}
            options={formOptions}
          />
          {canViewDashboard(role) && (
            <Stack.Screen
              name="FilteredCases"
              component={FilteredCasesScreen}
            />
          )}
          <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        </Stack.Navigator>
      </QueryClientProvider>
    </UserSessionContext>
  );
};
