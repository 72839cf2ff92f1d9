import { blankPlan } from '@bidtayaar/core';
import { randomUUID } from 'node:crypto';

export function plan(updatedAt = 10, answers = {}) {
  const blank = blankPlan(randomUUID()).plan;
  return { ...blank, updatedAt, data: { ...blank.data, ...answers } };
}

export function item(parent, title = 'Get DSC') {
  const data = { key: null, title, done: false, source: 'user', order: 1 };
  return { kind: 'item', id: `${parent.id}:${randomUUID()}`, updatedAt: 10, deleted: false, data };
}

export const changed = (record, updatedAt, data) => ({
  ...record,
  updatedAt,
  data: { ...record.data, ...data },
});
export const tombstone = (record, updatedAt) => ({ ...record, updatedAt, deleted: true, data: null });

export const helpRequest = (fields = {}) => ({
  id: randomUUID(),
  type: 'workshop',
  name: 'Sample Owner',
  contactMethod: 'phone',
  contactValue: '98765 43210',
  district: 'Pune',
  language: 'mr',
  note: 'Evenings suit me',
  consent: true,
  ...fields,
});
