import { isDocument, type DocumentKey } from '../eligibility/documents';
import { checklistOf, type ChecklistItem } from './checklist';
import { revise } from './newestWins';
import { answersOf, itemId, setAnswers, untouched, type PlanEdit } from './plan';
import type { ItemData } from './records';
import { ORDER_GAP, type StepKey } from './steps';

/** Writes an item whole. Undoing a deletion is this, with what the item held. */
export function putItem(id: string, data: ItemData): PlanEdit {
  return (plan, now) => [revise(plan.items[id] ?? untouched('item', id, data), data, now)];
}

function changeItem(id: string, change: Partial<ItemData> | null): PlanEdit {
  return (plan, now) => {
    const item = plan.items[id];
    return item?.data ? [revise(item, change && { ...item.data, ...change }, now)] : [];
  };
}

export function addItem(uuid: string, title: string): PlanEdit {
  return (plan, now) => {
    const order = Math.max(0, ...checklistOf(plan).items.map((item) => item.order + ORDER_GAP));
    return putItem(itemId(plan.id, uuid), { key: null, title, done: false, source: 'user', order })(
      plan,
      now,
    );
  };
}

export function renameItem(id: string, title: string): PlanEdit {
  return changeItem(id, { title });
}

export function deleteItem(id: string): PlanEdit {
  return changeItem(id, null);
}

export function setDocumentHeld(key: DocumentKey, held: boolean): PlanEdit {
  return (plan, now) =>
    setAnswers('plan', { docsHeld: { ...answersOf(plan).plan.docsHeld, [key]: held } })(plan, now);
}

export function setItemDone(id: string, done: boolean): PlanEdit {
  return (plan, now) => {
    const key = plan.items[id]?.data?.key ?? null;
    return (isDocument(key) ? setDocumentHeld(key, done) : changeItem(id, { done }))(plan, now);
  };
}

/** Puts a document or extra at the top of the list, bringing it back if it was deleted. */
export function sendToChecklist(key: StepKey): PlanEdit {
  return (plan, now) => {
    const id = itemId(plan.id, key);
    const order = (checklistOf(plan).items[0]?.order ?? 0) - ORDER_GAP;
    const source = isDocument(key) ? 'seed' : 'eligibility';
    return putItem(id, { key, title: null, done: false, source, ...plan.items[id]?.data, order })(plan, now);
  };
}

/** The order that takes the item at `index` past its neighbour, or null if there is no room there. */
function orderPastNeighbour(items: ChecklistItem[], index: number, step: number): number | null {
  const near = items[index + step]?.order ?? 0;
  const far = items[index + 2 * step]?.order ?? near + 2 * step * ORDER_GAP;
  return Math.abs(far - near) < 2 ? null : Math.floor((near + far) / 2);
}

export function moveItem(id: string, step: -1 | 1): PlanEdit {
  return (plan, now) => {
    const { items } = checklistOf(plan);
    const index = items.findIndex((item) => item.id === id);
    const neighbour = items[index + step];
    if (index < 0 || !neighbour) return [];

    const order = orderPastNeighbour(items, index, step);
    if (order !== null) return changeItem(id, { order })(plan, now);

    // Moving the neighbour the other way is the same swap, and still one write.
    const neighbourOrder = orderPastNeighbour(items, index + step, -step);
    if (neighbourOrder !== null) return changeItem(neighbour.id, { order: neighbourOrder })(plan, now);

    const ids = items.map((item) => item.id);
    [ids[index], ids[index + step]] = [neighbour.id, id];
    return ids.flatMap((each, position) => changeItem(each, { order: position * ORDER_GAP })(plan, now));
  };
}
