// Run on arrival and not at first use, so that the first sheet opens as fast as the next.
import '@gorhom/bottom-sheet';
import { Dropdown } from 'react-native-element-dropdown';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PanArea } from './pan-area';
import { SlidingPanel } from './sliding-panel';

/** Their libraries are a quarter of the browser app, and no first screen needs them. */
export const lateParts = { ElementDropdown: Dropdown, GestureHandlerRootView, PanArea, SlidingPanel };
