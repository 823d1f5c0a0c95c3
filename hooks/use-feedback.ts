import { useServices } from './use-services';

export const useToast = () => useServices().feedback.toast;

export const useConfirm = () => useServices().feedback.confirm;
