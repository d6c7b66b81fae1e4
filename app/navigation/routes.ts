import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StringType } from '@/domain/schemas';

export type TabRoutes = {
  Home: undefined;
  Rackets: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  RacketDetail: { racketId: string };
  RacketForm: { mode: 'edit' | 'duplicate'; racketId: string } | undefined;
  /** `restringId` edits a stringing. `date` and `stringType` prefill a new one. */
  RestringForm: { racketId: string; restringId?: string; date?: string; stringType?: StringType };
  BreakForm: { racketId: string };
  /** `recordId` edits a record. */
  RecordForm: { racketId: string; recordId?: string };
  RecordDetail: { recordId: string };
  RecordHistory: { racketId: string };
  PhotoViewer: { photoUris: string[]; initialIndex: number };
  TapTest: { racketId: string };
  TapHistory: { racketId: string };
  MonthlyReport: undefined;
  Backup: undefined;
  RestoreOrImport: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends StackRoutes {}
  }
}
