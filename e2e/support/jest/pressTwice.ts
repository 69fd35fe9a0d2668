import { act, fireEvent } from '@testing-library/react-native';

/** Presses `control` twice before React can render it as busy. */
export function pressTwice(
  control: Parameters<typeof fireEvent.press>[0],
): void {
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}
