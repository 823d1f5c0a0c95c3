import { useWindowDimensions } from 'react-native';

/** Whether there is room for the desk view: a side rail, and details beside their lists. */
export const useWide = () => useWindowDimensions().width >= 900;
