import { createContext, useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, space } from '../../theme';

// Room under the field in use, for the result strip or the form's button.
const CLEARANCE = 72;

/** A field reports its view on focus and null on blur, and is kept in sight meanwhile. */
export const FieldInUseContext = createContext<((field: View | null) => void) | null>(null);

export interface Scroller {
  scrollTo(y: number): void;
}

interface Props {
  children: ReactNode;
  bottomInset?: number;
  onScroll?(offset: number): void;
  ref?: Ref<Scroller>;
}

/** A scrolling column that keeps the field in use, with its hint, above the keyboard. */
export function FormScroll({ children, bottomInset = 0, onScroll, ref }: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useImperativeHandle(ref, (): Scroller => ({ scrollTo: (y) => scrollView.current?.scrollTo({ y }) }), []);

  const reveal = useCallback(() => {
    if (!content.current || viewport.current.height === 0) return;
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + CLEARANCE + bottomInset - viewport.current.height);
      if (y > viewport.current.offset) scrollView.current?.scrollTo({ y, animated: false });
    });
  }, [bottomInset]);

  const setFieldInUse = useCallback(
    (view: View | null) => {
      field.current = view;
      // After the frame, since focus may have moved the unit chips from one field to another.
      if (view) requestAnimationFrame(reveal);
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}

      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
        onScroll?.(nativeEvent.contentOffset.y);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingBottom: space.lg + bottomInset }]}
      >
        <FieldInUseContext value={setFieldInUse}>{children}</FieldInUseContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...column, padding: space.md, gap: space.md } });
