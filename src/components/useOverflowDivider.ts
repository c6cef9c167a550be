import {useRef, useState} from 'react';
import type {ScrollViewProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';

/** Scroll view props that draw a bottom border while the content overflows. */
export function useOverflowDivider(): ScrollViewProps {
  const {colors} = useTheme();
  const heights = useRef({viewport: Infinity, content: 0});
  const [hasOverflow, setHasOverflow] = useState(false);

  function setHeight(name: 'viewport' | 'content', height: number) {
    heights.current[name] = height;
    setHasOverflow(heights.current.content > heights.current.viewport + 1);
  }

  return {
    onLayout: event => setHeight('viewport', event.nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setHeight('content', height),
    style: {
      borderBottomWidth: 1,
      borderBottomColor: hasOverflow ? colors.divider : 'transparent',
    },
  };
}
