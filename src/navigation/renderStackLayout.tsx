import {
  StackActions,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { PushHost } from '../components/notifications/PushHost';

interface StackLayoutProps {
  children: ReactNode;
  navigation: NavigationHelpers<ParamListBase>;
}

/** Draws notice banners above every screen, and opens what a notice refers to. */
export function renderStackLayout({
  children,
  navigation,
}: StackLayoutProps): ReactElement {
  function openCase(caseId: string): void {
    const topRoute = navigation.getState().routes.at(-1);
    const isAlreadyOpen =
      topRoute?.name === 'CaseDetail' &&
      shallowEqual(topRoute.params, { caseId });
    if (!isAlreadyOpen) {
      navigation.dispatch(StackActions.push('CaseDetail', { caseId }));
    }
  }

  function openNotifications(): void {
    navigation.navigate('Tabs', { screen: 'Notifications' }, { pop: true });
  }

  return (
    <>
      {children}
      <PushHost onOpenCase={openCase} onOpenNotifications={openNotifications} />
    </>
  );
}
