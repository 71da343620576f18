import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

// React Native's Jest preset mocks AppState; this gives the mock its behaviour.
const subscribe = ({
  initialState = 'active',
  addListener = appLifecycle.onForeground,
} = {}) => {
  const handlers = new Set();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((_eventType, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const emitStates = (...states) =>
    states.forEach(state => handlers.forEach(handler => handler(state)));

  const listener = jest.fn();
  const unsubscribe = addListener(listener);
  return { listener, unsubscribe, emitStates };
};

test('reports each return from the background', () => {
  const { listener, emitStates } = subscribe();

  emitStates('background', 'active', 'background', 'active');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports a return that passes through the inactive state', () => {
  const { listener, emitStates } = subscribe();

  emitStates('inactive', 'background', 'inactive', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the return when subscribed in the background', () => {
  const { listener, emitStates } = subscribe({ initialState: 'background' });

  emitStates('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a return from the inactive state alone', () => {
  const { listener, emitStates } = subscribe();
  emitStates('background', 'active');
  listener.mockClear();

  emitStates('inactive', 'active');

  expect(listener).not.toHaveBeenCalled();
});

test('reports entering the background, and not the inactive state', () => {
  const { listener, emitStates } = subscribe({
    addListener: appLifecycle.onBackground,
  });

  emitStates('inactive', 'background', 'inactive', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['onForeground', 'onBackground'])(
  '%s reports nothing after unsubscribing',
  methodName => {
    const { listener, unsubscribe, emitStates } = subscribe({
      addListener: appLifecycle[methodName],
    });

    unsubscribe();
    emitStates('background', 'active');

    expect(listener).not.toHaveBeenCalled();
  },
);
