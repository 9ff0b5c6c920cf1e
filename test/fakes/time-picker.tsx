import { TextInput } from 'react-native';

/** Takes a time as text in the form HH:MM, so that `typeText` can set it. */
export function FakeTimePicker({ accessibilityLabel, time, onChange }) {
  return <TextInput accessibilityLabel={accessibilityLabel} value={time} onChangeText={onChange} />;
}
