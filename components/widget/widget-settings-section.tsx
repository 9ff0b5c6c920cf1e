export function WidgetSettingsSection(): null {
  return null;
}
