import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CaseListParams } from '../types/api';

export type TabParamList = {
  MyCases: undefined;
  TeamQueue: undefined;
  Dashboard: undefined;
  Notifications: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CaseDetail: { caseId: string };
  AddNote: { caseId: string };
  Documents: { caseId: string };
  /** A null `category` selects the uncategorized files. Without one, the screen chooses. */
  Upload: { caseId: string; category?: string | null };
  Camera: { caseId: string; category?: string | null };
  FilteredCases: { title: string; filter: CaseListParams };
  Diagnostics: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
