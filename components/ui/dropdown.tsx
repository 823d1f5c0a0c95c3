import { useEffect, useId, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
  type Role,
} from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { matchesSearch } from '@shared/search-text';
import { cn } from './cn';
import { OptionCell, OptionContent, type OptionLook, type OptionRow } from './dropdown-option';
import { DropdownSheet } from './dropdown-sheet';
import { Field, inputFrame, type FieldProps } from './field';
import { Icon } from './icon';
import { SearchField } from './search-field';
import { Text } from './text';
import { ThemeScope, useColors, useScheme } from './theme-scope';
import { Touchable } from './touchable';
import { useLateParts } from './use-late-parts';
import { useListboxKeys } from './use-listbox-keys';

interface Props<Value> extends FieldProps {
  options: readonly (OptionLook & { value: Value })[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  placeholder?: string;
  disabled?: boolean;
}

const searchableFrom = 9;
const listRole = (Platform.OS === 'web' ? 'listbox' : 'list') as Role;

/** The library places and shows the list. Its own button has no role or keyboard use, so it lies hidden under ours. */
export function Dropdown<const Value>({ options, value, onChange, placeholder, disabled, ...field }: Props<Value>) {
  const t = useTexts(commonTexts);
  const scheme = useScheme();
  const colors = useColors();
  const window = useWindowDimensions();
  const wide = useWide();
  const typing = useKeyboardShown();
  const { feedback } = useServices();
  const { ElementDropdown } = useLateParts();
  const listId = useId();
  const button = useRef<View>(null);
  const list = useRef<IDropdownRef>(null);
  const [open, setOpen] = useState(false);
  const [inSheet, setInSheet] = useState(false);
  const [upwards, setUpwards] = useState(false);
  const [search, setSearch] = useState('');
  const searchable = options.length >= searchableFrom;

  useListboxKeys(listId, open || inSheet);
  useEffect(() => list.current?.[open ? 'open' : 'close'](), [open, ElementDropdown]);
  // It gives way to a sheet that opens by itself, as an incoming call does.
  useEffect(
    () => feedback.store.subscribe((now, before) => now.layers !== before.layers && setOpen(false)),
    [feedback],
  );

  async function show() {
    Keyboard.dismiss();
    setSearch('');
    const needsSheet =
      Platform.OS === 'web' ? searchable && !wide : searchable || (await AccessibilityInfo.isScreenReaderEnabled());
    if (needsSheet) return setInSheet(true);
    button.current?.measureInWindow((_, top) => setUpwards(top > window.height * 0.55));
    setOpen(true);
  }

  function hide() {
    setOpen(false);
    // The search field takes the focus before the list can note where it came from.
    if (open && Platform.OS === 'web')
      requestAnimationFrame(() => document.activeElement === document.body && button.current?.focus());
  }

  const listbox = { id: listId, role: listRole, accessibilityLabel: field.label };
  const chosen = options.find((option) => option.value === value);
  const rows = (open || inSheet ? options : [])
    .filter(({ label, detail = '' }) => matchesSearch(`${label} ${detail}`, search))
    .map((option): OptionRow => ({
      ...option,
      chosen: option === chosen,
      choose() {
        hide();
        setInSheet(false);
        onChange(option.value);
      },
    }));

  return (
    <Field {...field}>
      <View>
        <View aria-hidden={!open} className="absolute inset-0 opacity-0 web:invisible">
          {ElementDropdown && (
            <ElementDropdown
              ref={list}
              mode="auto"
              data={rows}
              labelField="label"
              valueField="label"
              placeholder=""
              onChange={(row: OptionRow) => row.choose()}
              onBlur={hide}
              dropdownPosition={upwards && !typing ? 'top' : 'auto'}
              inverted={false}
              autoScroll={false}
              search={searchable}
              renderRightIcon={() => null}
              renderInputSearch={() => (
                <ThemeScope scheme={scheme} className="flex-none gap-2 p-2">
                  <SearchField label={t('search')} value={search} onChange={setSearch} autoFocus={wide} />
                  {rows.length === 0 && (
                    <Text variant="detail" className="p-2 text-center">
                      {t('noMatches')}
                    </Text>
                  )}
                </ThemeScope>
              )}
              flatListProps={{ ...listbox, CellRendererComponent: OptionCell, initialNumToRender: 30 }}
              style={StyleSheet.absoluteFill}
              containerStyle={{
                overflow: 'hidden',
                marginVertical: 4,
                borderRadius: 14,
                borderWidth: 1,
                borderColor: colors.outline,
                backgroundColor: colors.surface,
                // The library adds Android's status bar to a place that, edge to edge, already includes it.
                transform: [{ translateY: -(StatusBar.currentHeight ?? 0) }],
              }}
            />
          )}
        </View>
        <Touchable
          ref={button}
          role="combobox"
          label={field.label}
          aria-expanded={open}
          aria-controls={open ? listId : undefined}
          accessibilityValue={{ text: chosen?.label }}
          disabled={disabled}
          onPress={show}
          className={cn(inputFrame({ ...field, focused: open }), 'flex-row items-center gap-2.5 py-1.5 pr-2.5')}
        >
          {chosen ? (
            <OptionContent {...chosen} />
          ) : (
            <Text tone="muted" numberOfLines={1} className="flex-1">
              {placeholder ?? t('choose')}
            </Text>
          )}
          <Icon name={open ? 'expand-less' : 'expand-more'} tone="muted" size={22} />
        </Touchable>
        {inSheet && (
          <DropdownSheet
            title={field.label}
            listbox={listbox}
            rows={rows}
            search={searchable && { value: search, onChange: setSearch }}
            onClose={() => setInSheet(false)}
          />
        )}
      </View>
    </Field>
  );
}
