import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Sessions: undefined;
  RecentlyDeleted: undefined;
  SessionDetail: { sessionId: string };
  FrameViewer: { sessionId: string; frameIndex: number };
  Capture: undefined;
  TimeLapseSetup: undefined;
  TimeLapseRun: { timeLapseId: string };
  TimeLapseDetail: { timeLapseId: string };
  TimeLapseAnalysis: { timeLapseId: string };
  /** Without a session, these two screens show the session picker. */
  Analysis: { sessionId?: string };
  Calibration: { sessionId?: string };
  /** With a session or a time-lapse, a profile can be applied to it. */
  CalibrationProfiles: { sessionId?: string; timeLapseId?: string };
  Export: { sessionIds: string[] };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RouteParameters {}
  }
}
