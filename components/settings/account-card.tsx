import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { settingsTexts } from '@/locales/settings';
import { View } from 'react-native';

export function AccountCard() {
  const t = useTexts(settingsTexts);
  const f = useFormat();
  const nav = useNavigate();
  const { name, email, mobileNumber } = useMe().member;
  return (
    <Touchable
      label={`${t('profile')}: ${name}`}
      onPress={() => nav.open('Profile')}
      className="flex-row items-center gap-3.5 rounded-2xl bg-primary-solid p-4"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-on-solid/20">
        <Icon name="person" tone="on-solid" size={26} />
      </View>
      <View className="flex-1">
        <Text variant="heading" tone="on-solid" numberOfLines={3}>
          {name}
        </Text>
        {[email, mobileNumber ? f.phone(mobileNumber) : t('noMobile')].map((line) => (
          <Text key={line} variant="detail" tone="on-solid" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-right" tone="on-solid" />
    </Touchable>
  );
}
