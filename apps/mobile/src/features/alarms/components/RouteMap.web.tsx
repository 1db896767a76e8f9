/** react-native-maps has no browser build, and the breakdown stands without it. */
export function RouteMap(): null {
  return null;
}
