import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
