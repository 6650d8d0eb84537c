import type { ReactElement } from 'react';
import type { Search } from '../../hooks/useSettled';
import { Icon } from './Icon';
import { BareInput, ClearButton, InputFrame } from './Input';

export function SearchField({
  search,
  label,
  autoFocus,
}: {
  search: Search;
  label: string;
  autoFocus?: boolean;
}): ReactElement {
  const { typed, setTyped } = search;
  return (
    <InputFrame endsInButton={!!typed}>
      <Icon name="search" size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={typed}
        onChangeText={setTyped}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
      />
      {!!typed && <ClearButton label="Clear search" onPress={() => setTyped('')} />}
    </InputFrame>
  );
}
