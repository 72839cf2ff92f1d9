import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../../i18n/texts';
import type { Tool } from '../../navigation/routes';
import { space } from '../../theme';
import { FigureForm } from '../fields/FigureForm';
import { layout } from '../layout';
import { ResultStrip } from '../results/ResultStrip';
import { FormScroll, type Scroller } from './FormScroll';
import { Header } from './Header';
import { Page } from './Screen';
import { useLeaveWithPlan } from './useLeaveWithPlan';

// How much of the result card must show for its main figure to be read.
const HEADLINE_HEIGHT = 84;

interface Props {
  tool: Tool;
  inputs: ReactNode;
  /** The result card, then anything that follows it. */
  children: ReactNode;
}

/** Fields, then a result that follows each keystroke. While it is out of sight below, a strip leads to it. */
export function ToolScreen({ tool, inputs, children }: Props): ReactNode {
  const { t } = useTexts();
  const insets = useSafeAreaInsets();
  useLeaveWithPlan();
  const scroller = useRef<Scroller>(null);
  const geometry = useRef({ resultTop: 0, offset: 0, height: Infinity });
  const [isResultBelow, setResultBelow] = useState(false);

  function measure(change: Partial<typeof geometry.current>): void {
    const { resultTop, offset, height } = Object.assign(geometry.current, change);
    setResultBelow(resultTop + HEADLINE_HEIGHT > offset + height - insets.bottom);
  }

  function showResult(): void {
    Keyboard.dismiss();
    scroller.current?.scrollTo(geometry.current.resultTop - space.md);
  }

  return (
    <Page>
      <Header title={t(`tools.${tool}.title`)} namesPlan />
      <View
        style={layout.fill}
        onLayout={({ nativeEvent }) => measure({ height: nativeEvent.layout.height })}
      >
        <FormScroll ref={scroller} bottomInset={insets.bottom} onScroll={(offset) => measure({ offset })}>
          <FigureForm>
            <View
              style={styles.inputs}
              onLayout={({ nativeEvent }) => measure({ resultTop: nativeEvent.layout.height + 2 * space.md })}
            >
              {inputs}
            </View>
            {children}
          </FigureForm>
        </FormScroll>
        <ResultStrip tool={tool} isShown={isResultBelow} onPress={showResult} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ inputs: { gap: space.md } });
