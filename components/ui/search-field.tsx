import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { limits } from '@shared/limits';
import { cn } from './cn';
import { inputFrame, inputText } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useColors } from './theme-scope';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onEnter?: () => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, value, onChange, onEnter, autoFocus, className }: Props) {
  const t = useTexts(commonTexts);
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={cn(
        inputFrame({ focused }),
        'flex-row items-center gap-2 pr-0.5',
        !focused && 'border-border',
        className,
      )}
    >
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        onSubmitEditing={onEnter}
        blurOnSubmit={!onEnter}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.nameLength}
        className={cn(inputText, 'min-h-11 min-w-0 flex-1')}
      />
      {value ? <IconButton icon="cancel" tone="muted" label={t('clearSearch')} onPress={() => onChange('')} /> : null}
    </View>
  );
}
