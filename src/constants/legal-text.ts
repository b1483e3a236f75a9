export const DEFAULT_WAIVER_TEXT =
  'I have looked over the photos, marks and checklist in this report, and they show the condition of my vehicle. ' +
  'I understand that cleaning can reveal flaws that dirt was hiding, and that the detailer is not responsible for ' +
  'damage or wear that was there before work began. I have removed or pointed out my valuables, and I agree to the work.';

export const NOT_LEGAL_ADVICE_TEXT =
  'This report records the condition of the vehicle as the customer confirms it. It is not legal advice.';
