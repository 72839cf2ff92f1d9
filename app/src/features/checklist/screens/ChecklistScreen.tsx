import { checklistOf, MAX_ITEMS, planIdOf, renameItem, type ChecklistItem } from '@bidtayaar/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameDialog } from '../../../components/fields/NameDialog';
import { Notice } from '../../../components/Notice';
import { Header } from '../../../components/screen/Header';
import { Footer, Page } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/texts';
import { useRuntime, useSaved } from '../../../store/hooks';
import { activePlan } from '../../../store/state';
import { column, space } from '../../../theme';
import { itemTitle } from '../../../wording/plans';
import { AddStep } from '../components/AddStep';
import { Progress } from '../components/Progress';
import { StepOptions } from '../components/StepOptions';
import { StepRow } from '../components/StepRow';
import { UndoBar } from '../components/UndoBar';
import { useStepActions } from '../useStepActions';

// Left on, the list would follow a moved row and seem not to have changed.
const FREE_SCROLL = { disabled: true };
// By default the first rows are drawn and measured two at a time.
const FIRST_SCREENFUL = { initialDrawBatchSize: 10 };

function keepInView(list: FlashListRef<ChecklistItem>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index <= startIndex || index >= endIndex) void list.scrollToIndex({ index, viewPosition: 0.5 });
}

export function ChecklistScreen(): ReactNode {
  const { t } = useTexts();
  const { editPlan } = useRuntime();
  const plan = useSaved(activePlan);
  const { items, remaining, percentDone } = checklistOf(plan);
  const { selectedId, editing, deleted, act, dismiss } = useStepActions();
  const list = useRef<FlashListRef<ChecklistItem>>(null);

  const selectedIndex = items.findIndex((item) => item.id === selectedId);
  const selected = items[selectedIndex];
  const isFull = items.length >= MAX_ITEMS;

  useEffect(() => {
    if (list.current && selectedIndex >= 0) keepInView(list.current, selectedIndex);
  }, [selectedIndex]);

  function showNewStep(): void {
    dismiss();
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }

  return (
    <Page>
      <Header title={t('checklist.title')} isTab namesPlan />
      <Progress remaining={remaining.length} percent={percentDone} />
      <View style={styles.list}>
        <FlashList
          ref={list}
          data={items}
          extraData={selectedId}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <StepRow
              id={item.id}
              title={itemTitle(t, item)}
              done={item.done}
              exemption={item.exemption}
              isSelected={item.id === selectedId}
              onAction={act}
            />
          )}
          maintainVisibleContentPosition={FREE_SCROLL}
          overrideProps={FIRST_SCREENFUL}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rows}
        />
      </View>
      <Footer>
        {deleted && planIdOf(deleted) === plan.id && <UndoBar item={deleted} onClose={dismiss} />}
        {selected && (
          <StepOptions
            id={selected.id}
            title={itemTitle(t, selected)}
            isFirst={selectedIndex === 0}
            isLast={selectedIndex === items.length - 1}
            onAction={act}
            onClose={dismiss}
          />
        )}
        {isFull && !selected && <Notice text={t('checklist.full', { max: MAX_ITEMS })} />}
        {/* Hidden, not removed, so that a half-typed step is still there afterwards. */}
        <View style={(selected || isFull) && styles.hidden}>
          <AddStep hasOwnSteps={items.some((item) => item.source === 'user')} onAdded={showNewStep} />
        </View>
      </Footer>
      {editing && (
        <NameDialog
          title={t('checklist.edit')}
          label={t('checklist.stepTitle')}
          field="itemTitle"
          initial={itemTitle(t, editing)}
          onSave={(title) => editPlan(renameItem(editing.id, title))}
          onClose={dismiss}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
  rows: { paddingHorizontal: space.md },
  hidden: { display: 'none' },
});
