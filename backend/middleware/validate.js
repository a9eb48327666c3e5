import { HttpsError } from 'firebase-functions/https';

export const invalidField = (field) =>
  new HttpsError('invalid-argument', `The ${field} is not valid.`, { field });

/** The schema's own fields, tidied. Any other is dropped. The client sends undefined as null. */
export function validate(schema, data) {
  const entries = Object.entries(schema.fields).map(([field, rule]) => {
    try {
      return [field, rule.validateSync(data?.[field] ?? undefined)];
    } catch {
      throw invalidField(field);
    }
  });
  return Object.fromEntries(entries);
}
