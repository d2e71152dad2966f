import { useCallback, useState } from 'react';
import { Searchbar } from 'react-native-paper';
import { Notice } from '@/features/shared/components/notice';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { useWhileInView } from '@/features/shared/hooks/use-while-in-view';
import { selectSearch } from '../glow-slice';
import { refreshGlow, searchGlow } from '../services/glow-service';
import { LONGEST_QUERY } from '../utils/forecast';

export function GlowSearch() {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const search = useAppSelector(selectSearch);
  const [text, setText] = useState('');
  const isTooLong = text.trim().length > LONGEST_QUERY;

  useWhileInView(useCallback(() => dispatch(refreshGlow()), [dispatch]));

  function submit() {
    if (!isTooLong) void dispatch(searchGlow(text));
  }

  return (
    <>
      <Searchbar
        placeholder="A peak or a town"
        accessibilityLabel="Destination"
        searchAccessibilityLabel="Search"
        autoCorrect={false}
        value={text}
        loading={search?.isPending}
        onChangeText={setText}
        onSubmitEditing={submit}
        onIconPress={submit}
        placeholderTextColor={palette.mutedText}
        inputStyle={{ color: palette.text }}
        style={{ backgroundColor: palette.tint }}
      />
      {isTooLong && (
        <Notice
          title="That name is too long"
          message={`Use ${LONGEST_QUERY} characters or fewer.`}
        />
      )}
      {search?.failure === 'unknownPlace' && (
        <Notice
          title="No such place found"
          message={`Check the spelling of “${search.query}”. Try the name alone, or a peak or town nearby.`}
        />
      )}
      {search?.failure === 'noAnswer' && (
        <Notice
          title="Needs connection"
          message={`No new forecast for “${search.query}” could be fetched.`}
          action={{ label: 'Try again', onPress: () => void dispatch(searchGlow(search.query)) }}
        />
      )}
    </>
  );
}
