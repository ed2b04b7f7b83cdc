import { buildRecord } from '../transaction';

export function saveEmailTemplate(transaction, { subject, body }) {
  const { emailTemplate } = transaction.records;
  const updatedAt = emailTemplate?.updatedAt ?? transaction.createTimestamp();
  const edited = buildRecord('emailTemplate', emailTemplate, { subject, body, updatedAt });
  return transaction.putEditedRecord('emailTemplate', emailTemplate, edited);
}
