import { Dropdown } from 'react-native-element-dropdown';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PanArea } from './pan-area';
import { SlidingPanel } from './sliding-panel';

/** Their libraries are a quarter of the browser app, and no first screen needs them. */
export const lateParts = { ElementDropdown: Dropdown, GestureHandlerRootView, PanArea, SlidingPanel };
