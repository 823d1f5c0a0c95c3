import { createStore } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Without one the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  links?: { title: string; detail: string; open: () => void }[];
}

type ToastTone = 'success' | 'warning' | 'danger' | 'primary';

interface FeedbackState {
  toast: { message: string; tone: ToastTone } | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The open sheets and dialogs, bottom first. */
  layers: string[];
  callScreenInView: boolean;
}

/** What floats over the screens. */
export function createFeedback() {
  const store = createStore<FeedbackState>(() => ({
    toast: null,
    question: null,
    layers: [],
    callScreenInView: false,
  }));
  const dropQuestion = () => store.getState().question?.answer(false);
  return {
    store,
    dropQuestion,
    toast: (message: string, tone: ToastTone = 'success') => store.setState({ toast: { message, tone } }),
    hideToast: () => store.setState({ toast: null }),
    confirm: (question: Question) =>
      new Promise<boolean>((resolve) => {
        function answer(confirmed: boolean) {
          store.setState({ question: null });
          resolve(confirmed);
        }
        dropQuestion();
        store.setState({ question: { ...question, answer } });
      }),
    enterCallScreen() {
      store.setState({ callScreenInView: true });
      return () => store.setState({ callScreenInView: false });
    },
    addLayer(id: string) {
      store.setState(({ layers }) => ({ layers: [...layers, id] }));
      return () => store.setState(({ layers }) => ({ layers: layers.filter((layer) => layer !== id) }));
    },
  };
}
