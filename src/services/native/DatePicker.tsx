import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../datePicker';

export const DatePicker = (props: DatePickerProps): ReactElement => {
  // Android resets the open dialog's selection whenever a handler's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date): void => latestProps.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(
    (): void => latestProps.current.onDismiss(),
    [],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.calendar}
    />
  );
};

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
