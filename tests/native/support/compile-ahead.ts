// All this loads on first use. Compiled in the middle of a test, it would hold up the app past its own time limits.
import '@/app/later-screens';
import '@/components/ui/late-parts';
import '@/components/ui/phone-date-time-picker';
import '@/lib/device/phone-device';
import * as ReactNative from 'react-native';

const views = ['ActivityIndicator', 'FlatList', 'KeyboardAvoidingView', 'Modal', 'Pressable', 'StatusBar', 'TextInput'];
views.forEach((name) => ReactNative[name]);
