import { useEffect, useState, type ReactElement } from 'react';
import { Input } from './Input';

const PAUSE_MS = 250;
const LONGEST_SEARCH = 100;

interface SearchInputProps {
  label: string;
  initial?: string;
  /** Called once the typing pauses. Pass the same function at each render. */
  onSearch: (text: string) => void;
}

export function SearchInput({ label, initial = '', onSearch }: SearchInputProps): ReactElement {
  const [typed, setTyped] = useState(initial);

  useEffect(() => {
    const pause = setTimeout(() => onSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed, onSearch]);

  return (
    <Input
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoComplete="off"
      autoCorrect={false}
      maxLength={LONGEST_SEARCH}
      value={typed}
      onChangeText={setTyped}
    />
  );
}
