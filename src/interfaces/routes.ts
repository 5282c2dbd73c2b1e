import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {Asset} from '@domain/asset';
import type {CalendarDate} from '@domain/calendarDate';
import type {ScenarioInput, ScenarioKind} from '@domain/scenarioInput';
import type {Frequency} from '@domain/schedule';
import type {ParsedShareLink} from '@domain/shareLink';

/** Values for the Calculate or Compare form. `null` leaves a field empty. */
export interface FormPrefill {
  kind: ScenarioKind;
  assets: (Asset | null)[];
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  frequency: Frequency | null;
  amount: number | null;
  /** Set when the values come from a share link, whose symbols the form then looks up. */
  link?: ParsedShareLink;
}

export type TabParamList = {
  Calculate: {prefill: FormPrefill} | undefined;
  Compare: {prefill: FormPrefill} | undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Result: {input: ScenarioInput};
  CalculationDetails: {input: ScenarioInput; symbol: string};
  Share: {input: ScenarioInput};
  AssetPicker: {excludedSymbols: string[]};
  Paywall: undefined;
  PrivacyPolicy: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;
