import { randomUUID } from 'node:crypto';
import type { Context } from '@keenwell/backend/app/context';
import { handleAlert } from '@keenwell/backend/app/services/tracking/alert-handling';
import { getCaseloadRow } from '@keenwell/backend/app/services/tracking/caseload';
import { saveNote } from '@keenwell/backend/app/services/tracking/notes';
import { savePause } from '@keenwell/backend/app/services/tracking/pauses';
import type { HandlingInput } from '@keenwell/domain/api/caseload';
import { addDays, type IsoDate } from '@keenwell/domain/calendar';
import { callService, type DemoUser } from './accounts';
import type { DemoSenior } from './seniors';

interface ScenarioDay {
  seniorId: string;
  scenario: DemoSenior['scenario'];
  daysAgo: number;
  date: IsoDate;
}

/** Performs what the nurse does on one day of a scenario. */
export async function applyCaregiverActions(
  context: Context,
  nurse: DemoUser,
  { seniorId, scenario, daysAgo, date }: ScenarioDay,
): Promise<void> {
  async function handleAlerts(handling: HandlingInput) {
    const { badges } = await callService(context, nurse, getCaseloadRow, seniorId);
    for (const { id } of badges) await callService(context, nurse, handleAlert, id, handling);
  }

  if (scenario === 'steep_decline' && daysAgo === 20) {
    await callService(context, nurse, saveNote, randomUUID(), {
      seniorId,
      body: 'Prefers calls before noon. Her son Tom visits on Sundays.',
    });
  }
  if (scenario === 'follow_up' && daysAgo === 6) {
    await handleAlerts({
      outcome: 'spoke',
      note: 'Ask about the hearing test.',
      followUpOn: addDays(date, daysAgo),
    });
  }
  if (scenario === 'handled_decline' && daysAgo === 2) {
    await handleAlerts({
      outcome: 'visit_booked',
      note: 'Sprained ankle. The physiotherapist comes next week.',
    });
  }
  if (scenario === 'hospital' && daysAgo === 4) {
    await callService(context, nurse, savePause, randomUUID(), {
      seniorId,
      reason: 'hospital',
      from: date,
      to: addDays(date, 12),
    });
  }
}
