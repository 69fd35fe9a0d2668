import { createOnlineState } from './onlineState';

it('reports nothing while the state is unknown', () => {
  const listener = jest.fn();

  createOnlineState().onChange(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('reports the known state to a new listener', () => {
  const state = createOnlineState();
  const listener = jest.fn();
  state.setOnline(false);

  state.onChange(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports a repeated state once', () => {
  const state = createOnlineState();
  const listener = jest.fn();
  state.onChange(listener);

  [true, true, false, false, true].forEach(state.setOnline);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
