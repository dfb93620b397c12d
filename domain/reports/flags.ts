import type { RiskFlag } from '../enums';

interface FlagText {
  /** Shown to caregivers. */
  name: string;
  /** Shown to the senior. */
  seniorTitle: string;
  seniorExplanation: string;
}

export const FLAG_TEXTS: Record<RiskFlag, FlagText> = {
  low_activity: {
    name: 'Low activity',
    seniorTitle: 'Room to move more',
    seniorExplanation: 'A little more movement each day may help both body and mind.',
  },
  activity_decline: {
    name: 'Activity decline',
    seniorTitle: 'Moving less than usual',
    seniorExplanation: 'You have been walking less than you usually do. It is worth finding out why.',
  },
  short_sleep: {
    name: 'Short sleep',
    seniorTitle: 'Short nights',
    seniorExplanation: 'More rest may help your memory and your mood.',
  },
  long_sleep: {
    name: 'Long sleep',
    seniorTitle: 'Long nights',
    seniorExplanation: 'Sleeping for very long is worth mentioning to your doctor.',
  },
  cognitive_change: {
    name: 'Cognitive change',
    seniorTitle: 'Lower test results',
    seniorExplanation:
      'Many things can lower a result, such as tiredness or illness. A doctor can look into it.',
  },
  low_mental_activity: {
    name: 'Low mental activity',
    seniorTitle: 'Room for more brain games',
    seniorExplanation: 'Games, hobbies and learning may help keep your mind active.',
  },
  social_isolation: {
    name: 'Social isolation',
    seniorTitle: 'More company',
    seniorExplanation: 'Time with other people may lift both mood and memory.',
  },
  low_mood: {
    name: 'Low mood',
    seniorTitle: 'Feeling low',
    seniorExplanation: 'Low spirits are common, and there is help for them.',
  },
  hearing: {
    name: 'Hearing',
    seniorTitle: 'Your hearing',
    seniorExplanation: 'Hearing well makes it easier to join in.',
  },
  vision: {
    name: 'Vision',
    seniorTitle: 'Your eyesight',
    seniorExplanation: 'Seeing well makes reading and getting about easier.',
  },
  smoking: {
    name: 'Smoking',
    seniorTitle: 'Smoking',
    seniorExplanation: 'Stopping may help at any age, and you can get support.',
  },
  alcohol: {
    name: 'Alcohol',
    seniorTitle: 'Alcohol',
    seniorExplanation: 'Drinking less may help your sleep, balance and memory.',
  },
  fall_risk: {
    name: 'Fall risk',
    seniorTitle: 'Staying steady',
    seniorExplanation: 'Strength and balance practice may help you stay on your feet.',
  },
  vascular_risk: {
    name: 'Vascular risk',
    seniorTitle: 'Heart and blood pressure',
    seniorExplanation: 'What is good for your heart may be good for your brain too.',
  },
  poor_diet: {
    name: 'Poor diet',
    seniorTitle: 'Eating well',
    seniorExplanation: 'Regular, varied meals may help you keep up your strength.',
  },
  medication_concern: {
    name: 'Medication concern',
    seniorTitle: 'Your medicines',
    seniorExplanation: 'A doctor or pharmacist can go through them with you. Change nothing on your own.',
  },
  daily_living_difficulty: {
    name: 'Daily living difficulty',
    seniorTitle: 'Everyday tasks',
    seniorExplanation: 'A routine or a helping hand may make the day easier.',
  },
};
