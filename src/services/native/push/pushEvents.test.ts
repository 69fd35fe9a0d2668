import { createPushEvents } from './pushEvents';

const message = { noticeId: 'notice-1', caseId: 'case-1' };
const messageJson = JSON.stringify(message);

it('passes a foreground message to its listeners', () => {
  const events = createPushEvents();
  const listener = jest.fn();
  events.onMessage(listener);

  events.emitMessage(messageJson);

  expect(listener.mock.calls).toEqual([[message]]);
});

it('reports a tap once when the system reports it twice', () => {
  const events = createPushEvents();
  const listener = jest.fn();
  events.onOpen(listener);

  events.emitOpen(messageJson);
  events.emitOpen(messageJson);

  expect(listener.mock.calls).toEqual([[message]]);
});

it('keeps a tap for the next listener while nothing listens', () => {
  const events = createPushEvents();
  const listener = jest.fn();
  const unsubscribe = events.onOpen(jest.fn());
  unsubscribe();
  events.emitOpen(messageJson);

  events.onOpen(listener);

  expect(listener.mock.calls).toEqual([[message]]);
});

it('reports a pending tap to the first listener only', () => {
  const events = createPushEvents();
  const secondListener = jest.fn();
  events.emitOpen(messageJson);
  events.onOpen(jest.fn());

  events.onOpen(secondListener);

  expect(secondListener).not.toHaveBeenCalled();
});
