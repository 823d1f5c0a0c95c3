import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { palettes } from '@/theme.config';
import { cn } from './cn';

export type Scheme = keyof typeof palettes;

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variablesOf = (scheme: Scheme) =>
  vars(Object.fromEntries(Object.entries(palettes[scheme]).map(([name, hex]) => [`--${name}`, channels(hex)])));
const variables = { light: variablesOf('light'), dark: variablesOf('dark'), call: variablesOf('call') };

const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => useContext(SchemeContext);

/** The tokens as values, for what takes no classes. */
export const useColors = () => palettes[useScheme()];

interface Props {
  className?: string;
  children: ReactNode;
}

/** Gives the colour classes inside it their values. */
export function ThemeScope({ scheme, className, children }: Props & { scheme: Scheme }) {
  return (
    <SchemeContext value={scheme}>
      <View style={variables[scheme]} className={cn('flex-1', className)}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function AlwaysDark({ className, children }: Props) {
  return (
    <ThemeScope scheme="call" className={cn('bg-background', className)}>
      {children}
    </ThemeScope>
  );
}
