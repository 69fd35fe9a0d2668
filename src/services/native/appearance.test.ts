import { Appearance } from 'react-native';
import { createAppearance } from './appearance';

const setNativeColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it('removes the override for the system scheme', () => {
  createAppearance({ onChange: jest.fn() }).setColorScheme('system');

  expect(setNativeColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('applies the scheme again when the app enters the foreground', () => {
  const lifecycle = { onChange: jest.fn() };
  createAppearance(lifecycle).setColorScheme('dark');
  const [emitLifecycleChange] = lifecycle.onChange.mock.lastCall;
  setNativeColorScheme.mockClear();

  emitLifecycleChange(true);

  expect(setNativeColorScheme).toHaveBeenCalledWith('dark');
});
