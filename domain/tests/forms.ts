const FORMS = 'ABCDEF';

/** Forms rotate, so that consecutive sessions of one test type use different items. */
export function getNextForm(previousForm: string | undefined): string {
  return FORMS.charAt(previousForm ? (getFormIndex(previousForm) + 1) % FORMS.length : 0);
}

export function getFormIndex(form: string): number {
  return FORMS.indexOf(form);
}
