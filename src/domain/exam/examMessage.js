import { PUBLISHER } from '../../constants/publisher';
import { formatLongDate } from '../dates/formatDate';
import { parseLocalDate } from '../dates/localDate';
import { getContactMethod } from './examForm';

/** "9 March 2027 to 23 March 2027", or one date if the window is one day. */
export function formatWindow({ windowFrom, windowTo }, formatDate = formatLongDate) {
  return [...new Set([windowFrom, windowTo])]
    .map((localDate) => formatDate(parseLocalDate(localDate)))
    .join(' to ');
}

/** Returns the `{ recipient, subject, body }` of the email for `request`. */
export function createExamMessage(request) {
  const contactLabel = getContactMethod(request.contact) === 'email' ? 'Email' : 'Phone';
  return {
    recipient: PUBLISHER.examEmailAddress,
    subject: `Exam request: ${request.name}`,
    body: [
      'Hello,',
      '',
      "I'd like a slot for the proctored barista exam.",
      '',
      `Name: ${request.name}`,
      `${contactLabel}: ${request.contact}`,
      `Dates: ${formatWindow(request)}`,
      `City: ${request.city}`,
      '',
      'Thank you.',
    ].join('\n'),
  };
}

/** Returns the whole email as text to copy, for a phone that has no mail app. */
export function createExamSummary(request) {
  const { recipient, subject, body } = createExamMessage(request);
  return `To: ${recipient}\nSubject: ${subject}\n\n${body}`;
}
