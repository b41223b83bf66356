import { formatShortDate } from '../dates/formatDate';
import { createExamSummary, formatWindow } from './examMessage';

test('summarizes the whole email, with its recipient', () => {
  const summary = createExamSummary({
    name: 'Ana',
    contact: '555 0100',
    windowFrom: '2027-03-14',
    windowTo: '2027-04-02',
    city: 'Auckland',
  });

  expect(summary).toBe(`To: exams@demitasse.example
Subject: Exam request: Ana

Hello,

I'd like a slot for the proctored barista exam.

Name: Ana
Phone: 555 0100
Dates: 14 March 2027 to 2 April 2027
City: Auckland

Thank you.`);
});

test('formats a one-day window as one date', () => {
  expect(formatWindow({ windowFrom: '2027-03-14', windowTo: '2027-03-14' })).toBe('14 March 2027');
});

test('formats a window with the given date formatter', () => {
  const request = { windowFrom: '2027-03-14', windowTo: '2027-04-02' };

  expect(formatWindow(request, formatShortDate)).toBe('14 Mar to 2 Apr');
});
