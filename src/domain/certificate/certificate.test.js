import fc from 'fast-check';

import { createSeededRandom } from '../random/seededRandom';
import {
  createCertificateId,
  formatIssueDate,
  getCompletionTime,
  readFullName,
} from './certificate';
import { createCertificateHtml } from './certificateHtml';

const MODULES = [{ id: 'a' }, { id: 'b' }];
const createPass = (moduleId, takenAt) => ({ moduleId, passed: true, takenAt });

function createHtml(fullName) {
  const certificate = { id: '7K4M92XD', fullName, issuedAt: '2027-03-02T09:00:00.000+13:00' };
  return createCertificateHtml({ certificate, moduleTitles: [], fontsBase64: {} });
}

test.each([
  ['  Ana   Lima ', 'Ana Lima'],
  ['李明', '李明'],
  ['𠮷'.repeat(60), '𠮷'.repeat(60)],
])('reads the name %j', (text, expected) => {
  expect(readFullName(text).value).toBe(expected);
});

test.each(['', 'A', ' A ', '12 34', 'a'.repeat(61)])('rejects the name %j', (text) => {
  expect(readFullName(text).value).toBeNull();
});

test('creates ids of 8 Crockford base32 characters', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      expect(createCertificateId(createSeededRandom(seed))).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
    })
  );
});

test("completes at the last module's first pass", () => {
  const attempts = [
    createPass('b', '2027-03-01'),
    createPass('a', '2027-03-02'),
    createPass('b', '2027-03-09'),
  ];

  expect(getCompletionTime(MODULES, attempts)).toBe('2027-03-02');
});

test('has no completion time while a module is not passed', () => {
  expect(getCompletionTime(MODULES, [createPass('a', '2027-03-02')])).toBeNull();
});

test('prints the date of the time zone in which the course was completed', () => {
  expect(formatIssueDate('2027-03-02T09:00:00.000+13:00')).toBe('2 March 2027');
});

test.each([
  ['Ana <b>&</b> Co', 'Ana &lt;b&gt;&amp;&lt;/b&gt; Co'],
  ['Al $& Bo', 'Al $&amp; Bo'],
])('escapes %j in the HTML', (fullName, expected) => {
  expect(createHtml(fullName)).toContain(`>${expected}</text>`);
});
