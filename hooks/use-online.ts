import { useStore } from 'zustand';
import { useServices } from './use-services';

export const useOnline = () => useStore(useServices().link.store, (state) => state.online);
