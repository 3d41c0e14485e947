import { useRef, useState } from 'react';
import { SearchPill } from '../search/SearchPill';

export function KeptField({ text, onChangeText, onList }) {
  const input = useRef(null);
  const [isFocused, setFocused] = useState(false);
  return (
    <SearchPill
      ref={input}
      label="Search, or paste a list"
      value={text}
      isActive={isFocused}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onChangeText={onChangeText}
      onList={onList}
      onClear={() => onChangeText('')}
    />
  );
}
