import {createContext, type RefObject, useEffect, useRef, useState} from 'react';
import type {ScrollView, View} from 'react-native';

/** A chosen row tells the sheet around it where it is. */
export const ChoiceContext = createContext<((row: View) => void) | null>(null);

interface ShownChoice {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  onChoice: (row: View) => void;
}

/** Scrolls the first chosen row to the middle of the `room`, if it lies below it. */
export function useShownChoice(room: number, length: number): ShownChoice {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [place, setPlace] = useState<{top: number; bottom: number}>();
  const done = useRef(false);

  useEffect(() => {
    // The three sizes arrive in any order, and a scroll past the content's known end is cut short.
    if (place && room > 0 && length >= place.bottom && !done.current) {
      done.current = true;
      if (place.bottom > room) {
        const y = Math.min((place.top + place.bottom - room) / 2, length - room);
        scroller.current?.scrollTo({y, animated: false});
      }
    }
  }, [place, room, length]);

  function onChoice(row: View): void {
    if (content.current && !done.current) {
      row.measureLayout(content.current, (_, top, __, height) =>
        setPlace({top, bottom: top + height}),
      );
    }
  }

  return {scroller, content, onChoice};
}
