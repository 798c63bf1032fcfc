export interface ScreenProps<RouteName extends keyof ReactNavigation.RootParamList> {
  route: { params: ReactNavigation.RootParamList[RouteName] };
}
