import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { UserSessionContext } from '../context/UserSessionContext';
import { AddNoteScreen } from '../screens/cases/AddNoteScreen';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { CameraScreen } from '../screens/documents/CameraScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { UploadScreen } from '../screens/documents/UploadScreen';
import { DiagnosticsScreen } from '../screens/settings/DiagnosticsScreen';
import { FilteredCasesScreen } from '../screens/team/FilteredCasesScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { renderStackLayout } from './renderStackLayout';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export const SignedInNavigator = (): ReactElement | null => {
  const userSession = useRuntime().session.getUserSession();
  if (!userSession) {
    return null;
  }

  return (
    <UserSessionContext value={userSession}>
      <QueryClientProvider client={userSession.queryClient}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
          layout={renderStackLayout}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
          <Stack.Screen
            name="AddNote"
            component={AddNoteScreen}
            options={FORM_OPTIONS}
          />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="Upload" component={UploadScreen} />
          <Stack.Screen
            name="Camera"
            component={CameraScreen}
            options={FORM_OPTIONS}
          />
          <Stack.Screen name="FilteredCases" component={FilteredCasesScreen} />
          <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        </Stack.Navigator>
      </QueryClientProvider>
    </UserSessionContext>
  );
};
