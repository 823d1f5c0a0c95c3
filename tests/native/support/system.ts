import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { display } from './phone';

/** The app goes to the background or comes back. */
export function moveAppTo(state) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([type, listener], index) => {
    if (type === 'change' && results[index].value.remove.mock.calls.length === 0) listener(state);
  });
}

/** Android gives its Back to the topmost modal, if there is one. */
export function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

/** A height of 0 puts it away. Only iOS tells beforehand. */
export function moveKeyboard(height) {
  const endCoordinates = { screenX: 0, screenY: display.frame.height - height, width: display.frame.width, height };
  for (const moment of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
    act(() => DeviceEventEmitter.emit(`keyboard${moment}${height ? 'Show' : 'Hide'}`, { endCoordinates }));
}

/** The element and the native views around it, from the inside out. */
export const viewsAround = (element) =>
  element ? [...(typeof element.type === 'string' ? [element] : []), ...viewsAround(element.parent)] : [];
