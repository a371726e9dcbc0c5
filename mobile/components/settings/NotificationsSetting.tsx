export function NotificationsSetting(): null {
  return null;
}
