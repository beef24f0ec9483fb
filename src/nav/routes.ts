import type { NearbyAtm } from "@domain/atm";
import type { Position } from "@domain/geometry";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { TSettingName } from "@screens/Settings/settingSteps";
import type { IWithdrawalPlan } from "@state/withdrawal/repeat";

export type TRootRoutes = {
  SignIn: undefined;
  SwitchAccount: undefined;
  Setup: undefined;
  Home: undefined;
  Nearby: undefined;
  Map: { centre: Position; atms: NearbyAtm[] };
  AddressSearch: undefined;
  AtmWarning: { atm: NearbyAtm };
  Amount: { atm: NearbyAtm };
  OtherAmount: { atm: NearbyAtm };
  Card: { atm: NearbyAtm; amountCents: number };
  ConfirmReservation: IWithdrawalPlan & { isRepeat?: boolean };
  RouteChoice: undefined;
  Guidance: undefined;
  AtAtm: undefined;
  OtherAtmOffer: undefined;
  ConfirmCancel: undefined;
  Summary: undefined;
  Settings: undefined;
};

export type TSettingsRoutes = {
  SettingsList: undefined;
  Setting: { name: TSettingName };
  History: undefined;
  ConfirmSignOut: undefined;
};

export type TScreenProps<TName extends keyof TRootRoutes> = NativeStackScreenProps<
  TRootRoutes,
  TName
>;

export type TSettingsProps<TName extends keyof TSettingsRoutes> = NativeStackScreenProps<
  TSettingsRoutes,
  TName
>;
