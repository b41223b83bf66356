import { readName, readNotes } from './readText';

test('trims a name and collapses its whitespace', () => {
  expect(readName('  Corner \n Bar ').value).toBe('Corner Bar');
});

test('rejects a blank required name', () => {
  expect(readName('   ').errorMessage).toBe('Enter a name.');
});

test('counts an emoji as one character', () => {
  expect(readName('🫘'.repeat(80)).errorMessage).toBeNull();
});

test('says by how much notes exceed the limit', () => {
  expect(readNotes('a'.repeat(2003)).errorMessage).toBe(
    "Keep it to 2000 characters. That's 3 too many."
  );
});
