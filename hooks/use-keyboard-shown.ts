import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const moment = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
