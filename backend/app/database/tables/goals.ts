import type { GoalTap } from '@keenwell/domain/api/goals';
import type { StoredGoal } from '@keenwell/domain/goals/lifecycle';
import type { Json } from './columns';

export interface GoalTables {
  goals: Omit<StoredGoal, 'previousTargets'> & { previousTargets: Json<StoredGoal['previousTargets']> };
  goalTaps: GoalTap & { seniorId: string };
}
