import { formatSharedText } from '../../../src/rules/sharing/formatSharedText';

test('a blank line separates the header from each bulleted section', () => {
  const text = formatSharedText({
    title: 'Briefing',
    subtitle: 'Thursday 7 January',
    sections: [{ heading: 'Shopping items', lines: ['Apples', 'Rice'] }, { lines: ['Bins out'] }],
  });
  expect(text).toBe(
    'Briefing\nThursday 7 January\n\nShopping items\n• Apples\n• Rice\n\n• Bins out',
  );
});

test('a section without text is dropped with its heading', () => {
  const sections = [
    { heading: 'Checklist', lines: [] },
    { heading: 'Reminders', lines: [' '] },
  ];
  expect(formatSharedText({ title: 'Passports', sections })).toBe('Passports');
});

test('a numbered section counts only the lines that have text', () => {
  const text = formatSharedText({
    title: 'Toast',
    sections: [{ lines: ['Slice.', '', 'Toast.'], lineStyle: 'numbered' }],
  });
  expect(text).toBe('Toast\n\n1. Slice.\n2. Toast.');
});

test('a line break inside a bullet does not start another line', () => {
  const text = formatSharedText({ title: 'List', sections: [{ lines: ['oat\n milk'] }] });
  expect(text).toBe('List\n\n• oat milk');
});
