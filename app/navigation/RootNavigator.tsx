import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useState } from 'react';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { colors } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState, useInitialAppState } from '@/contexts/StoreContext';
import type { RecordFormValues } from '@/domain/forms/recordForm';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { BackupScreen } from '../backup/BackupScreen';
import { PhotoViewerScreen } from '../photos/PhotoViewerScreen';
import { BreakFormScreen } from '../racket/BreakFormScreen';
import { RacketDetailScreen } from '../racket/RacketDetailScreen';
import { RacketFormScreen } from '../racket/RacketFormScreen';
import { RestringFormScreen } from '../racket/RestringFormScreen';
import { RecordDetailScreen } from '../record/RecordDetailScreen';
import { RecordFormScreen } from '../record/RecordFormScreen';
import { RecordHistoryScreen } from '../record/RecordHistoryScreen';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { MonthlyReportScreen } from '../report/MonthlyReportScreen';
import { RestoreOrImportScreen } from '../restore/RestoreOrImportScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { TapHistoryScreen } from '../tapTest/TapHistoryScreen';
import { TapTestScreen } from '../tapTest/TapTestScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

function MainScreen() {
  const isDataReady = useAppState(({ status }) => status === 'ready');
  return isDataReady ? <TabNavigator /> : <RecoveryScreen />;
}

function renderWithOverlayHost({ children }: { children: ReactNode }) {
  return <OverlayHost>{children}</OverlayHost>;
}

/** Reopens the record form that was open when the app ended. */
function createInitialState(draft: RecordFormValues | null): InitialState | undefined {
  if (!draft) return undefined;
  const params: StackRoutes['RecordForm'] = {
    racketId: draft.racketId,
    recordId: draft.isNew ? undefined : draft.recordId,
  };
  return { routes: [{ name: 'Main' }, { name: 'RecordForm', params }] };
}

export function RootNavigator() {
  const { notifications } = useServices();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const initialState = useInitialAppState(({ recordDraft }) => createInitialState(recordDraft));
  const isDataReady = useAppState(({ status }) => status === 'ready');
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    if (!isNavigationReady || !isDataReady) return;
    return notifications.subscribeToOpened((racketId) =>
      navigationRef.navigate('RacketDetail', { racketId }),
    );
  }, [isNavigationReady, isDataReady, notifications, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      initialState={initialState}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: 'Tautline' }}
        screenLayout={renderWithOverlayHost}
      >
        <Stack.Screen name="Main" component={MainScreen} />
        <Stack.Screen name="RacketDetail" component={RacketDetailScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen name="RecordHistory" component={RecordHistoryScreen} />
        <Stack.Screen name="TapTest" component={TapTestScreen} />
        <Stack.Screen name="TapHistory" component={TapHistoryScreen} />
        <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="RestoreOrImport" component={RestoreOrImportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="RecordForm" component={RecordFormScreen} />
          <Stack.Screen name="RacketForm" component={RacketFormScreen} />
          <Stack.Screen name="RestringForm" component={RestringFormScreen} />
          <Stack.Screen name="BreakForm" component={BreakFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
