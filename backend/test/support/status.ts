import { randomUUID } from 'node:crypto';
import { evaluateStatus } from '@keenwell/domain/tracking/status';
import { expect } from 'vitest';
import { runAsSystem } from '../../app/context';
import { lockSenior } from '../../app/services/tracking/lock';
import { loadRuleInput } from '../../app/services/tracking/rule-input';

/** Asserts that the senior's stored status equals a new evaluation of their stored records. */
export function expectStatusIsCurrent(context, seniorId) {
  return runAsSystem(context, async (tx) => {
    const senior = await lockSenior(tx, seniorId);
    expect(senior.snapshot).toMatchObject(evaluateStatus(await loadRuleInput(tx, senior), randomUUID));
  });
}
